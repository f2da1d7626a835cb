.dashboard-panels {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-4);
}

.dashboard-panels > * {
  flex: 1 1 max(40%, 420px);
}

.checklist {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-3);
  counter-reset: step;
}

.checklist li {
  flex: 1 1 180px;
}

.checklist a {
  --size-target: 32px;

  display: flex;
  gap: var(--space-3);
  height: 100%;
  padding: var(--space-3);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  counter-increment: step;
}

.checklist a:hover {
  border-color: var(--accent);
}

.checklist strong {
  display: block;
}

.step-number::before {
  content: counter(step);
  font-size: var(--font-secondary);
  font-weight: 700;
}

.hourly-chart {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(24, minmax(0, 1fr));
  gap: 0.8%;
  min-height: 180px;
  margin-block: var(--space-5);
  border-bottom: 1px solid var(--color-input-border);
  color: var(--color-text-secondary);
  font-size: var(--font-label);
}

.hourly-chart li {
  position: relative;
}

.hourly-chart .bar {
  position: absolute;
  inset: auto 0 0;
  border-radius: 6px 6px 0 0;
  background: linear-gradient(var(--color-brand), var(--color-access));
}

.hourly-chart .count {
  position: absolute;
  bottom: 100%;
  left: 50%;
  translate: -50%;
  color: var(--color-text);
  font-weight: 600;
}

.hourly-chart .hour {
  position: absolute;
  top: calc(100% + var(--space-2));
}

/* Screen readers still announce these. */
.hourly-chart .zero-count,
.hourly-chart li:not(:nth-child(4n + 1)) .hour {
  position: absolute;
  width: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
