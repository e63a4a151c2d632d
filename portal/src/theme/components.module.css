.button {
  font-size: var(--mantine-font-size-sm);
}

.input:not([data-error], :focus, :focus-within) {
  border-color: var(--color-input-border);
}

.input:focus,
.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.label {
  margin-bottom: 6px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.hint {
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  line-height: var(--mantine-line-height-xs);
}

.dialogTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: var(--mantine-line-height-xl);
  overflow-wrap: anywhere;
}

.segments {
  border-radius: var(--mantine-radius-md);
  background: var(--color-card-border);
}

.segmentIndicator {
  border-radius: var(--mantine-radius-sm);
  background: var(--color-accent);
  box-shadow: none;
}

.segmentLabel {
  padding: 6px 18px;
  color: var(--mantine-color-dimmed);
  font-weight: 600;
}

.segmentLabel[data-active] {
  color: var(--mantine-color-text);
}
