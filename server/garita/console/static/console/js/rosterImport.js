const form = document.getElementById('roster-form');
const fileInput = form.elements.file;
const fileName = document.getElementById('roster-file-name');
const progressBanner = document.getElementById('roster-progress');
const failureBanner = document.getElementById('roster-failure');
const result = document.getElementById('roster-result');

let previewController = new AbortController();

function resetPreview() {
  previewController.abort();
  previewController = new AbortController();
  const [file] = fileInput.files;
  fileName.textContent = file?.name;
  fileName.hidden = !file;
  progressBanner.hidden = !file;
  failureBanner.hidden = true;
  result.replaceChildren();
}

async function fetchPreview(signal) {
  const response = await fetch(form.dataset.previewUrl, { method: 'POST', body: new FormData(form), signal });
  if (response.redirected) {
    // The session has ended. Reloading leads to the sign-in page, and from there back to this one.
    window.location.reload();
    return '';
  }
  if (!response.ok) {
    throw new Error(`The preview request returned status ${response.status}`);
  }
  return response.text();
}

async function handleFileChange(event) {
  // Unfold listens to every file input, and throws on one that is not its own widget.
  event.stopImmediatePropagation();
  resetPreview();
  if (fileInput.files.length === 0) {
    return;
  }
  const { signal } = previewController;
  try {
    result.innerHTML = await fetchPreview(signal);
  } catch {
    if (signal.aborted) {
      return;
    }
    failureBanner.hidden = false;
  }
  progressBanner.hidden = true;
  result.scrollIntoView({ block: 'nearest' });
}

/** Empties the input, because choosing the same file after correcting it would fire no change event. */
function handleFileClick() {
  fileInput.value = '';
  resetPreview();
}

function handleSubmit(event) {
  event.submitter.disabled = true;
}

fileInput.addEventListener('change', handleFileChange);
fileInput.addEventListener('click', handleFileClick);
form.addEventListener('submit', handleSubmit);
