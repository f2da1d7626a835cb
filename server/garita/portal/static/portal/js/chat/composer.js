import { socket } from '../socket.js';
import { sendMessage } from './outbox.js';
import { compressPhoto } from './photos.js';
import { residentId } from './thread.js';

const form = document.querySelector('.composer');
const { text: textInput, photo: photoInput, send: sendButton } = form.elements;
const attachment = document.getElementById('attachment');
const photoErrorBanner = document.getElementById('photo-error-banner');
const draftKey = `chat-draft:${residentId}`;

let attachedPhoto = null;

function updateSendButton() {
  sendButton.disabled = !socket.connected || !(textInput.value.trim() || attachedPhoto);
}

function fitTextInputHeight() {
  textInput.style.height = 'auto';
  const borderHeight = textInput.offsetHeight - textInput.clientHeight;
  textInput.style.height = `${textInput.scrollHeight + borderHeight}px`;
}

function setAttachedPhoto(photo) {
  const preview = attachment.querySelector('img');
  URL.revokeObjectURL(preview.src);
  if (photo) preview.src = URL.createObjectURL(photo);
  attachedPhoto = photo;
  attachment.hidden = !photo;
  photoErrorBanner.hidden = true;
  updateSendButton();
}

async function handlePhotoChange() {
  try {
    setAttachedPhoto(await compressPhoto(photoInput.files[0]));
  } catch {
    photoErrorBanner.hidden = false;
  }
  // Choosing the same file again must fire another change event.
  photoInput.value = '';
}

function handleTextInput() {
  sessionStorage.setItem(draftKey, textInput.value);
  fitTextInputHeight();
  updateSendButton();
}

function handleSubmit(event) {
  event.preventDefault();
  sendMessage({ text: textInput.value.trim(), photo: attachedPhoto });
  textInput.value = '';
  handleTextInput();
  setAttachedPhoto(null);
  textInput.focus();
}

form.addEventListener('submit', handleSubmit);
textInput.addEventListener('input', handleTextInput);
photoInput.addEventListener('change', handlePhotoChange);
attachment.querySelector('button').addEventListener('click', () => setAttachedPhoto(null));
socket.on('connect', updateSendButton);
socket.on('disconnect', updateSendButton);

textInput.value ||= sessionStorage.getItem(draftKey) ?? '';
handleTextInput();
