body {
  height: 100dvh;
}

.page-content {
  min-height: 0;
  padding-bottom: var(--space-1);
}

/* A reversed column starts at its end, and holds its position when older messages are added above. */
.chat-scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: var(--space-3);
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

body:not([data-connection='offline']) .offline-banner,
.chat-scroller:has(.message) .empty-state,
.message-text:empty {
  display: none;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
}

.message-day {
  align-self: center;
  margin-block: var(--space-2) var(--space-3);
}

.message-bubble {
  display: grid;
  gap: var(--space-1);
  max-width: 82%;
  padding: 10px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--color-raised);
}

.message-text {
  white-space: pre-wrap;
}

.message-photo {
  display: block;
  width: 240px;
  max-width: 100%;
  margin-top: var(--space-1);
  border-radius: var(--radius-input);
  background: var(--color-card);
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.message-meta {
  color: var(--color-text-secondary);
  font-size: var(--font-label);
}

.message-outgoing {
  align-items: flex-end;
}

.message-outgoing .message-bubble {
  border-radius: 18px 18px 6px;
  background: var(--accent);
  color: var(--color-on-accent);
}

.message-outgoing .message-meta {
  color: var(--color-raised);
}

.message-retry {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  min-height: var(--size-target);
  color: var(--color-danger);
  font-size: var(--font-secondary);
  font-weight: 600;
  cursor: pointer;
}

.composer .inline-controls {
  align-items: flex-end;
}

.composer textarea {
  min-height: var(--size-target);
  max-height: 8.5rem;
  resize: none;
}
