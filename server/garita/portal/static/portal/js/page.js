import { delegateClick } from './dom.js';
import { refreshContent } from './refresh.js';

// A request that the user cancels leaves the page in place, so the button must not stay disabled.
const SUBMIT_LOCK_DURATION_MS = 8000;

delegateClick('[data-opens-dialog]', (button) => document.getElementById(button.dataset.opensDialog).showModal());
delegateClick('[data-closes-dialog]', (button) => button.closest('dialog').close());
delegateClick('[data-step]', (button) => button.parentElement.querySelector('input').stepUp(button.dataset.step));
delegateClick('[data-opens-photo]', (button) => {
  const sheet = document.getElementById('photo-sheet');
  sheet.querySelector('img').src = button.querySelector('img').src;
  sheet.showModal();
});

document.addEventListener('submit', ({ defaultPrevented, submitter }) => {
  if (defaultPrevented) return;
  submitter.disabled = true;
  setTimeout(() => (submitter.disabled = false), SUBMIT_LOCK_DURATION_MS);
});

document.addEventListener('visibilitychange', () => {
  if (!document.hidden) refreshContent();
});

document.querySelector('[aria-invalid="true"]')?.focus();
