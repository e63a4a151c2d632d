.scrollArea {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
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
  font-variant-numeric: tabular-nums;
}

.table td,
.footer {
  border-top: 1px solid var(--color-card-border);
}

.table[data-compact] td {
  height: 43px;
}

/* The rows of the previous search stay until the next ones arrive. */
.table[aria-busy='true'] thead {
  box-shadow: inset 0 -2px var(--color-accent);
}

/* Makes the row the containing block of .rowControl::after. Safari ignores `position: relative`
   on a row (WebKit bug 240961), and the last row's control would cover the whole table. */
.table tbody tr {
  transform: scale(1);
}

.table tr:has(.rowControl):hover {
  background: var(--color-inset);
}

.table tr:has(.rowControl)[aria-current] {
  background: var(--color-selected-row);
  box-shadow: inset 3px 0 var(--color-accent);
}

.rowControl {
  display: block;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

/* Extends the link or button over its row. */
.rowControl::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: var(--mantine-radius-xs);
}

.rowControl:focus-visible::after {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}

/* Above the row's button, so that a click beside the checkbox does not open the row. */
.table :is(th, td):has([type='checkbox']) {
  position: relative;
  z-index: 1;
  padding-right: 0;
}

@media (width < 1100px) {
  .table :is(th, td) {
    padding-inline: 8px;
  }

  .table [data-wide-only] {
    display: none;
  }
}

/* A narrower table would break words, so it scrolls instead. */
@media (width < 640px) {
  .table {
    min-width: 590px;
  }
}
