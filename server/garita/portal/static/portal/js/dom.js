/** Calls `handler` with the clicked element that matches `selector`, also for elements that are added later. */
export function delegateClick(selector, handler) {
  document.addEventListener('click', (event) => {
    const element = event.target.closest(selector);
    if (element) handler(element);
  });
}
