.console-title,
.console-heading,
.console-figure {
  color: var(--color-text);
  font-weight: 700;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.console-title {
  margin-bottom: var(--space-1);
  font-size: var(--font-title);
}

.console-heading {
  font-size: var(--font-body);
}

.console-figure {
  display: block;
  font-size: var(--font-display);
}

.console-code {
  color: var(--color-text);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.console-link {
  color: var(--color-brand);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.console-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  min-height: 38px;
  padding-inline: var(--space-4);
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  color: var(--color-text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.console-button.filled {
  border-color: transparent;
  background: var(--accent, var(--color-brand));
  color: var(--color-on-accent);
}

.console-button:is(:hover, :disabled),
.console-link:hover {
  opacity: 0.8;
}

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

.icon-tile .material-symbols-outlined {
  font-size: 1.25em;
}

.banner .material-symbols-outlined {
  flex: none;
  color: var(--accent);
}

:not(.console-stack) > .banner {
  margin-bottom: var(--space-4);
}

.pill {
  white-space: nowrap;
}

.pill + .pill {
  margin-left: var(--space-1);
}

@media (width >= 1024px) {
  .console-details:has(> aside) {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}
