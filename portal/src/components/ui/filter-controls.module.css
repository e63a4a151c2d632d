.select {
  max-width: 260px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-overflow: ellipsis;
  field-sizing: content;
}

.select[data-active] {
  background: var(--color-accent-tint);
}

.segments {
  display: flex;
  align-self: flex-start;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--color-card-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);
}

.segment {
  min-height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: none;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  cursor: pointer;
}

.segment:hover {
  background: var(--color-background);
}

.segment[aria-pressed='true'] {
  background: var(--color-accent-tint);
  color: var(--mantine-color-text);
}

.segment span {
  margin-left: 2px;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}
