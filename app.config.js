/** Adds the deployment's update server to app.json. A build without a signing certificate accepts no update. */
module.exports = ({ config }) => ({
  ...config,
  updates: process.env.UPDATES_CERTIFICATE_PATH
    ? {
        url: new URL('/updates/manifest', process.env.EXPO_PUBLIC_API_URL).href,
        codeSigningCertificate: process.env.UPDATES_CERTIFICATE_PATH,
        codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
      }
    : { enabled: false },
});
