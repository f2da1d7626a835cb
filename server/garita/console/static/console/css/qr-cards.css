@page {
  margin: 15mm;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: calc(2 * 85.6mm + 4mm + 2 * var(--space-4));
  margin-inline: auto;
  padding: var(--space-4);
  background: var(--color-page);
  color: var(--color-text-secondary);
  font:
    var(--font-secondary) / 1.3 Inter,
    sans-serif;
}

button {
  background: none;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-4);
  margin-block: var(--space-2) var(--space-5);
}

header > :first-child {
  flex: 1 1 280px;
}

/* 85.6 by 54 mm is the size of a bank card. */
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, 85.6mm);
  gap: 3mm;
}

article {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 40mm;
  height: 54mm;
  padding: 4mm 2mm 4mm 5mm;
  border: 0.2mm solid var(--color-text-secondary);
  border-radius: 3mm;
  background: white;
  color: var(--color-page);
  break-inside: avoid;
}

.holder {
  display: flex;
  flex-direction: column;
  overflow-wrap: anywhere;
}

.issuer {
  display: flex;
  align-items: center;
  gap: 2mm;
  margin-bottom: auto;
  font-size: 8pt;
  font-weight: 600;
}

.issuer img {
  width: 7mm;
}

h2 {
  font-size: 11pt;
  line-height: 1.15;
}

.unit {
  margin-top: 1mm;
  font-size: 9pt;
}

.instruction {
  margin-top: auto;
  font-size: 6.5pt;
}

figure {
  align-self: center;
  font-size: 7pt;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.qr-code {
  display: block;
  shape-rendering: crispedges;
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    padding: 0;
    background: none;
  }

  header {
    display: none;
  }
}
