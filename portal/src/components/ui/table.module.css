.scrollArea {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  font-size: var(--mantine-font-size-sm);
}

.table th {
  padding: 6px 12px 9px;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  text-align: left;
  white-space: nowrap;
}

.table td {
  height: 61px;
  padding: 8px 12px;
}

.table td,
.footer {
  border-top: 1px solid var(--color-card-border);
}

.table tr[data-selectable] {
  cursor: pointer;
}

.table tr[data-selectable]:hover {
  background: var(--color-inset);
}

.table tr[data-selectable][aria-current] {
  background: var(--color-selected-row);
  box-shadow: inset 3px 0 var(--color-accent);
}

.rowButton {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 4px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: inherit;
}

@media (width < 1100px) {
  .table :is(th, td) {
    padding-inline: 8px;
  }

  .table [data-wide-only] {
    display: none;
  }
}

.rowButton:focus-visible {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: 4px;
}

.table :is(th, td):has([type='checkbox']) {
  padding-right: 0;
}

.table[data-compact] td {
  height: 43px;
}

.table tbody tr {
  position: relative;
}

.rowLink {
  text-decoration: none;
}

/* Extends the link over its row. */
.rowLink::after {
  content: '';
  position: absolute;
  inset: 0;
}

/* The rows of the previous search stay until the next ones arrive. */
.table[aria-busy='true'] thead {
  box-shadow: inset 0 -2px var(--color-accent);
}
