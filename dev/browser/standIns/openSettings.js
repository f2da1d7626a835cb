export async function openSettings() {
  window.alert('On a phone this opens Settings. In a browser, use the site permissions beside the address.');
}
