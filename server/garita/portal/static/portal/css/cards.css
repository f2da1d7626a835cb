.card {
  padding: var(--space-4);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-3);
}

.card.row {
  padding: 14px;
}

.row-body {
  flex: 1;
  min-width: 0;
}

.row-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-1) var(--space-2);
  margin-bottom: var(--space-1);
}

.row-title {
  font-size: var(--font-body);
  font-weight: 600;
}

.row-subtitle {
  color: var(--color-text-secondary);
  font-size: var(--font-secondary);
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-target);
  height: var(--size-target);
  border-radius: var(--radius-button);
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 18px;
  object-fit: cover;
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: var(--space-1) 10px;
  border-radius: var(--radius-card);
  background: var(--accent-tint);
  color: var(--accent);
  font-size: var(--font-label);
  font-weight: 700;
}

.pill::before {
  content: '';
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: currentcolor;
}

.badge {
  flex: none;
  min-width: 1.8em;
  padding-inline: 6px;
  border-radius: var(--radius-card);
  background: var(--accent);
  color: var(--color-on-accent);
  font-size: var(--font-label);
  font-weight: 700;
  line-height: 1.8;
  text-align: center;
}

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-3) var(--space-4);
  border: 1px solid var(--accent-border);
  border-radius: var(--radius-button);
  background: var(--accent-tint);
  font-size: var(--font-secondary);
  font-weight: 600;
  animation: slide-in 200ms ease-out;
}

.banner .icon {
  color: var(--accent);
  font-size: var(--font-body);
}

.detail-list {
  padding-block: var(--space-1);
}

.detail-list > div {
  display: flex;
  justify-content: space-between;
  gap: var(--space-4);
  padding-block: var(--space-3);
}

.detail-list > div + div {
  border-top: 1px solid var(--color-border);
}

.detail-list-compact {
  padding-block: var(--space-2) 0;
  border-top: 1px solid var(--color-border);
  font-size: var(--font-secondary);
}

.detail-list.detail-list-compact > div {
  padding-block: var(--space-1);
  border: 0;
}

.detail-list dt {
  flex: none;
  color: var(--color-text-secondary);
}

.detail-list dd {
  font-weight: 600;
  text-align: end;
}

.empty-state,
.hero,
.qr-card {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-3);
  padding: 20px var(--space-4);
  text-align: center;
  text-wrap: balance;
}

.empty-state {
  margin-block: auto;
}

.empty-state .icon-tile,
.hero .icon-tile {
  width: 76px;
  height: 76px;
  border-radius: 50%;
  font-size: 28px;
}

.hero {
  padding-block: var(--space-5);
  border: 1px solid var(--accent-border);
  border-radius: var(--radius-hero);
  background: linear-gradient(var(--accent-border) -40%, transparent 120%);
}

.hero .icon-tile {
  margin-block: var(--space-2);
  background: var(--accent);
  box-shadow: 0 0 0 10px var(--accent-tint);
  color: var(--color-on-accent);
  font-size: 34px;
}

.logo {
  margin-block: var(--space-2);
  border-radius: 24px;
  box-shadow: 0 0 0 10px var(--accent-tint);
}

.qr-code {
  width: min(100%, 216px);
  border-radius: var(--radius-button);
  background: white;
  forced-color-adjust: none;
  shape-rendering: crispedges;
}
