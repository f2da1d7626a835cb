.button,
.icon-button {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: var(--radius-button);
  cursor: pointer;
  transition: opacity 120ms;
}

.button {
  gap: var(--space-2);
  width: 100%;
  min-height: var(--size-button);
  padding: var(--space-2) var(--space-4);
  background: var(--accent);
  box-shadow: 0 4px 16px var(--accent-tint);
  color: var(--color-on-accent);
  font-weight: 700;
  text-align: center;
}

.button-outline {
  border: 1px solid var(--color-input-border);
  background: var(--color-page);
  box-shadow: none;
  color: var(--color-text);
}

.button-tint {
  min-height: var(--size-target);
  background: var(--accent-tint);
  box-shadow: none;
  color: var(--accent);
}

.icon-button {
  flex: none;
  width: var(--size-target);
  height: var(--size-target);
  border: 1px solid var(--color-border);
  background: var(--color-card);
  font-size: 18px;
}

.icon-button-filled {
  background: var(--accent);
  color: var(--color-on-accent);
}

:is(.button, .icon-button, .option, a.card):active {
  opacity: 0.75;
}

:is(.button, .icon-button):disabled {
  cursor: default;
  opacity: 0.45;
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-2);
}

/* A legend is not a flex item, so the field's gap does not apply to it. */
.field > legend {
  margin-bottom: var(--space-2);
}

.field input:not([type='radio']),
textarea {
  width: 100%;
  min-width: 0;
  min-height: var(--size-input);
  padding: var(--space-3) var(--space-4);
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-card);
  appearance: none;
}

:is(input, textarea):focus-visible {
  outline-offset: -2px;
}

::placeholder {
  color: var(--color-text-secondary);
}

.field input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.errorlist {
  color: var(--color-danger);
  font-size: var(--font-secondary);
  font-weight: 500;
}

.option {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-height: var(--size-input);
  padding: var(--space-2) var(--space-3);
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-card);
  font-weight: 600;
}

.option:nth-child(odd):last-child {
  grid-column: 1 / -1;
}

.option small {
  color: var(--color-text-secondary);
  font-size: var(--font-label);
  font-weight: 400;
}

.option:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
}

/* The native input covers its label, so it keeps its own touch and keyboard behaviour. */
:is(.option, .file-button) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  cursor: pointer;
  opacity: 0;
}

:is(.option, .file-button):has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.photo-button {
  cursor: zoom-in;
}

.file-button {
  position: relative;
}

.inline-controls {
  display: flex;
  align-items: center;
  gap: var(--space-2);
}

.field input[type='number'] {
  font-weight: 700;
  text-align: center;
  appearance: textfield;
}

::-webkit-inner-spin-button {
  display: none;
}
