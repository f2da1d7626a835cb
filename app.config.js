const { EXPO_PUBLIC_API_URL, UPDATES_CERTIFICATE_PATH } = process.env;

/** Adds the deployment's update server to app.json. A build without a signing certificate accepts no update. */
module.exports = ({ config }) => ({
  ...config,
  updates: UPDATES_CERTIFICATE_PATH
    ? {
        url: new URL('/updates/manifest', EXPO_PUBLIC_API_URL).href,
        codeSigningCertificate: UPDATES_CERTIFICATE_PATH,
        codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
      }
    : { enabled: false },
});
