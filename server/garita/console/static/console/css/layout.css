.console-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-3);
}

.console-stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
  min-width: 0;
}

.console-narrow {
  max-width: 560px;
  margin-inline: auto;
}

.console-account .console-button {
  width: 100%;
  min-height: var(--size-target);
  margin-top: var(--space-2);
}

.console-figures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-4);
}

.console-figures > * {
  flex: 1 1 150px;
}

.console-panel {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.console-panel > header {
  display: flex;
  align-items: center;
  gap: var(--space-4);
  margin-bottom: var(--space-3);
  white-space: nowrap;
}

.console-panel > header > :first-child {
  flex: 1;
  white-space: normal;
}

.console-row {
  --size-target: 40px;
  --radius-button: var(--radius-input);

  margin-inline: calc(-1 * var(--space-2));
  padding: var(--space-2);
  border-radius: var(--radius-input);
}

.console-row .row-body > * {
  display: block;
  overflow-wrap: anywhere;
}

.console-panel strong {
  color: var(--color-text);
  font-weight: 600;
}

a.card:hover,
a.console-row:hover {
  background: var(--color-raised);
}

.console-placeholder {
  display: grid;
  flex: 1;
  place-content: center;
  gap: var(--space-2);
  padding: var(--space-6) var(--space-4);
  color: var(--color-text-secondary);
  text-align: center;
}

.console-details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-4);
}

.console-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: var(--space-4);
  margin-top: var(--space-4);
}

.console-photo :is(img, p) {
  width: 100%;
  aspect-ratio: 4 / 3;
  margin-bottom: var(--space-2);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
  background: var(--color-card);
  object-fit: contain;
}

@media (width < 480px) {
  .console-figures > * {
    flex-direction: column;
    align-items: start;
  }
}

@media (width >= 1024px) {
  .console-details:has(> aside) {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}
