const REQUEST_TIMEOUT_MS = 15_000;

/** Unlike location.reload(), this never submits a form again. */
export function reloadPage() {
  location.replace(location.pathname);
}

/** Returns the parsed HTML at `url`, or null if the request fails. */
export async function fetchDocument(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    // The session ended, the service was paused or the plan changed. The server has a page for each.
    if (response.redirected || response.status === 403) reloadPage();
    else if (response.ok) return new DOMParser().parseFromString(await response.text(), 'text/html');
    return null;
  } catch {
    return null;
  }
}

/** Updates the elements that have `data-refreshed`. Offline they keep their content, so a QR code stays usable. */
export async function refreshContent() {
  const regions = document.querySelectorAll('[data-refreshed]');
  if (regions.length === 0) return;

  const latestDocument = await fetchDocument(location.href);
  for (const region of regions) {
    const latestRegion = latestDocument?.getElementById(region.id);
    if (latestRegion && !latestRegion.isEqualNode(region)) region.replaceChildren(...latestRegion.childNodes);
  }
}
