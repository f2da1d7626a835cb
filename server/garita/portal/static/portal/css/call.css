.call {
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  margin: 0;
  padding: var(--space-5) var(--space-4) max(var(--space-6), env(safe-area-inset-bottom));
  border: 0;
  background: var(--color-page);
  color: inherit;
}

.call[open],
.call-heading,
.call-control {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-2);
}

.call .call-heading {
  flex: 1;
  justify-content: center;
  max-width: var(--size-content);
  outline: none;
  text-align: center;
}

.call-halo,
.call-control > span {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 50%;
}

.call-halo {
  width: 124px;
  margin: var(--space-6);
  background: var(--accent);
  box-shadow: 0 0 0 var(--space-4) var(--accent-tint);
  color: var(--color-on-accent);
  font-size: 48px;
}

@media (prefers-reduced-motion: no-preference) {
  .call[data-state='ringing'] .call-halo {
    animation: call-pulse 900ms ease-in-out infinite alternate;
  }
}

.call-timer {
  font-variant-numeric: tabular-nums;
}

.call-footer {
  width: 100%;
  max-width: var(--size-content);
}

.call-controls {
  display: flex;
  justify-content: space-evenly;
}

.call-control {
  color: var(--color-text-secondary);
  font-size: var(--font-secondary);
  cursor: pointer;
}

.call-control:active {
  opacity: 0.75;
}

.call-control > span {
  width: 72px;
  background: var(--color-raised);
  color: var(--color-text);
  font-size: 24px;
}

.call-control-end > span {
  background: #dc2626;
}

:is(.call-control-answer, .call-control[aria-pressed='true']) > span {
  background: var(--accent);
  color: var(--color-on-accent);
}

@keyframes call-pulse {
  to {
    box-shadow: 0 0 0 var(--space-6) var(--accent-tint);
  }
}
