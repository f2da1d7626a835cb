@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 100 900;
  src: url('../vendor/inter/inter-latin-wght-normal.woff2') format('woff2');
}

/* The values match the app's frontend/styles/theme.js. */
:root {
  color-scheme: dark;

  --color-page: #0b0f19;
  --color-card: #111827;
  --color-raised: #1f2937;
  --color-border: rgb(255 255 255 / 8%);
  --color-input-border: rgb(255 255 255 / 15%);
  --color-backdrop: rgb(0 0 0 / 65%);
  --color-text: #f9fafb;
  --color-text-secondary: #9ca3af;
  --color-on-accent: #0b0f19;
  --color-brand: #22d3ee;
  --color-access: #60a5fa;
  --color-parcels: #fbbf24;
  --color-calls: #34d399;
  --color-chat: #a78bfa;
  --color-neutral: #cbd5e1;
  --color-success: #34d399;
  --color-warning: #fbbf24;
  --color-danger: #f87171;

  --space-1: 4px;
  --space-2: 8px;
  --space-3: 12px;
  --space-4: 16px;
  --space-5: 24px;
  --space-6: 32px;

  --radius-input: 12px;
  --radius-button: 16px;
  --radius-card: 20px;
  --radius-hero: 28px;

  --font-label: 0.75rem;
  --font-secondary: 0.875rem;
  --font-body: 1rem;
  --font-heading: 1.1875rem;
  --font-title: 1.5rem;
  --font-display: 1.75rem;

  --size-target: 48px;
  --size-input: 50px;
  --size-button: 56px;
  --size-content: 480px;
}

.accent-brand {
  --accent: var(--color-brand);
}

.accent-access {
  --accent: var(--color-access);
}

.accent-parcels {
  --accent: var(--color-parcels);
}

.accent-calls {
  --accent: var(--color-calls);
}

.accent-chat {
  --accent: var(--color-chat);
}

.accent-neutral {
  --accent: var(--color-neutral);
}

.accent-success {
  --accent: var(--color-success);
}

.accent-warning {
  --accent: var(--color-warning);
}

.accent-danger {
  --accent: var(--color-danger);
}

[class*='accent-'] {
  --accent-tint: color-mix(in srgb, var(--accent) 14%, transparent);
  --accent-border: color-mix(in srgb, var(--accent) 35%, transparent);
}
