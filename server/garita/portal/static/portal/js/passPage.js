const urlInput = document.getElementById('share-url');
const shareButton = document.getElementById('share-button');

async function copyLink() {
  // Where the clipboard is refused, the selection lets the user copy by hand.
  urlInput.select();
  await navigator.clipboard.writeText(urlInput.value);
  document.getElementById('copied-banner').hidden = false;
}

async function shareLink() {
  try {
    await navigator.share({ text: shareButton.dataset.text, url: urlInput.value });
  } catch (error) {
    // AbortError means that the user dismissed the share menu.
    if (error.name !== 'AbortError') await copyLink();
  }
}

document.getElementById('copy-button').addEventListener('click', copyLink);
shareButton.addEventListener('click', shareLink);
shareButton.hidden = !navigator.share;
