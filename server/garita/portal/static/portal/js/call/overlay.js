const VIBRATION_PATTERN_MS = [400, 200, 400, 1400, 400, 200, 400];
const FINAL_STATES = ['ended', 'missed', 'failed', 'closed'];

const dialog = document.getElementById('call');
const ringtone = document.getElementById('call-ringtone');
const timer = document.getElementById('call-timer');
let timerInterval;

function setRinging(isRinging) {
  // Browsers block sound and vibration until the resident has touched the site. The overlay shows regardless.
  if (isRinging) ringtone.play().catch(() => {});
  else ringtone.pause();
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(isRinging ? VIBRATION_PATTERN_MS : 0);
}

function startTimer() {
  const startTime = Date.now();
  const formatter = new Intl.DateTimeFormat('en', { minute: 'numeric', second: 'numeric', timeZone: 'UTC' });
  const renderTimer = () => (timer.textContent = formatter.format(Date.now() - startTime));
  renderTimer();
  timerInterval = setInterval(renderTimer, 1000);
}

/** Shows the elements whose `data-call-states` lists `state`. The state "closed" hides the overlay. */
export function setOverlayState(state) {
  dialog.dataset.state = state;
  for (const element of dialog.querySelectorAll('[data-call-states]')) {
    element.hidden = !element.dataset.callStates.split(' ').includes(state);
  }
  setRinging(state === 'ringing');
  clearInterval(timerInterval);
  if (state === 'connected') startTimer();
  if (state === 'closed') dialog.close();
  else if (!dialog.open) dialog.showModal();
}

// Escape and Android's back gesture must not hide a call that is still running.
dialog.addEventListener('close', () => {
  if (!FINAL_STATES.includes(dialog.dataset.state)) dialog.showModal();
});
