// The token travels in the URL's fragment, which reaches no server, proxy or access log.
const continueButton = document.getElementById('continue-button');

continueButton.form.addEventListener('submit', () => {
  document.getElementById('token').value = location.hash.slice(1);
});
continueButton.disabled = false;
