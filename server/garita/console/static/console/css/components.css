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
