* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1'] {
  outline: none;
}

html {
  /* Keeps a focused field clear of the sticky footer. */
  scroll-padding-bottom: 112px;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  max-width: var(--size-content);
  min-height: 100dvh;
  margin-inline: auto;
  background: var(--color-page);
  color: var(--color-text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

a,
button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

ul {
  list-style: none;
}

.page-header {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-4) var(--space-4) var(--space-3);
}

.page-content {
  flex: 1;
  padding: 0 var(--space-4) var(--space-4);
}

.page-content:first-child {
  padding-top: var(--space-5);
}

.page-footer {
  position: sticky;
  bottom: 0;
  padding: var(--space-3) var(--space-4) max(var(--space-4), env(safe-area-inset-bottom));
  background: linear-gradient(transparent, var(--color-page) var(--space-3));
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
}

.stack-loose {
  gap: var(--space-5);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8.5rem, 40%), 1fr));
  gap: var(--space-2);
}

.fill {
  flex: 1;
}

.centered-block {
  margin-block: auto;
}

.display {
  font-size: var(--font-display);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.title {
  font-size: var(--font-title);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.heading {
  font-size: var(--font-heading);
  font-weight: 700;
}

.label {
  color: var(--color-text-secondary);
  font-size: var(--font-label);
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.section-label {
  margin-top: var(--space-2);
}

.text-secondary {
  color: var(--color-text-secondary);
  font-size: var(--font-secondary);
}

.token {
  font-weight: 600;
  letter-spacing: 0.04em;
}

.text-center {
  text-align: center;
  text-wrap: balance;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentcolor;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* On a tall screen the page is centred, so that the main action stays near the content. */
@media (min-width: 768px) and (min-height: 960px) {
  body {
    padding-block: calc(50dvh - 440px);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
