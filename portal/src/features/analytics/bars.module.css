.list {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 0 16px;
  margin: 0;
  font-size: var(--mantine-font-size-sm);
}

.row {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
  min-height: 32px;
}

.row dd {
  display: contents;
}

.value {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
}

.track {
  flex: 1;
  height: 10px;
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-background);
}

.fill {
  height: 100%;
  border-radius: inherit;
}
