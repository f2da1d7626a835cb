.sheet {
  width: 100%;
  max-width: var(--size-content);
  margin: auto auto 0;
  padding: var(--space-5) var(--space-4) max(var(--space-4), env(safe-area-inset-bottom));
  border: 1px solid var(--color-border);
  border-radius: var(--radius-hero) var(--radius-hero) 0 0;
  background: var(--color-card);
  color: inherit;
  animation: slide-in 200ms ease-out;
}

.sheet::backdrop {
  background: var(--color-backdrop);
}

.sheet-photo {
  max-height: 68dvh;
  border-radius: var(--radius-button);
  object-fit: contain;
}

@media (min-width: 768px) {
  .sheet {
    margin: auto;
    border-radius: var(--radius-hero);
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 var(--space-4);
  }
}
