.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.item {
  position: relative;
  display: grid;
  gap: 4px;
  padding: 0 0 14px 26px;
  overflow-wrap: anywhere;
}

.item::before {
  content: '';
  position: absolute;
  top: 4px;
  left: 0;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--mantine-primary-color-filled);
}

.item:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 20px;
  bottom: 0;
  left: 5px;
  width: 2px;
  background: var(--color-card-border);
}

.item:last-child {
  padding-bottom: 0;
}

.item[aria-current]::before {
  background: var(--color-accent);
  box-shadow: 0 0 0 4px var(--color-accent-tint);
}

.note {
  padding: 6px 10px;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-background);
  white-space: pre-line;
}
