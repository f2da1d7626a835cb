/** In a browser, expo-linking replaces the app with the link. A phone keeps the app running behind it. */
export async function openURL(url) {
  window.open(url, '_blank', 'noopener');
}
