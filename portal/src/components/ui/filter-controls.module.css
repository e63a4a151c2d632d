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
  flex-wrap: wrap;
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
}

.segment span {
  margin-left: 2px;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}
