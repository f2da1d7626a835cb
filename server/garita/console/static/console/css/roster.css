.drop-zone {
  position: relative;
  justify-content: center;
  margin: 0;
  border: 2px dashed var(--accent-border);
}

.drop-zone:is(:hover, :focus-within) {
  border-color: var(--accent);
}

/* The input covers the zone, so the browser itself handles clicks and dropped files. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.drop-zone .pill {
  white-space: normal;
  overflow-wrap: anywhere;
}

#roster-result {
  scroll-margin: var(--space-4);
}

.roster-problems {
  padding-block: var(--space-1);
  overflow-wrap: anywhere;
}

.roster-problems li {
  padding-block: var(--space-3);
}

.roster-problems li + li,
.roster-table td {
  border-top: 1px solid var(--color-border);
}

.roster-table {
  overflow-x: auto;
}

.roster-table table {
  width: 100%;
}

.roster-table :is(th, td) {
  padding: 10px var(--space-4) 10px 0;
  text-align: start;
  white-space: nowrap;
}

.roster-table del {
  display: block;
  color: var(--color-text-secondary);
}

.outcome-new {
  --accent: var(--color-success);
}

.outcome-changed {
  --accent: var(--color-warning);
}

.outcome-moved_out {
  --accent: var(--color-danger);
}
