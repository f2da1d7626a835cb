.qr-code {
  width: min(100%, 260px, 36dvh);
  min-width: 180px;
}

form:not(:has([value='custom']:checked)) .custom-window {
  display: none;
}
