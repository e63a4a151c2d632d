.button {
  font-size: var(--mantine-font-size-sm);
}

.input:not([data-error], :focus, :focus-within) {
  border-color: var(--color-input-border);
}

.input[data-error] {
  --input-color: var(--mantine-color-text);
  --input-placeholder-color: var(--mantine-color-placeholder);
}

.input:focus,
.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.checkbox:not(:checked, :disabled) {
  border-color: var(--color-input-border);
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

/* A focused field scrolls clear of the dialog's sticky header and footer. */
.dialogContent {
  scroll-padding-block: 120px;
}

.dataListItem {
  border-color: var(--color-card-border);
}

/* Mantine's `respectReducedMotion` does not cover the skeleton's pulse. */
@media (prefers-reduced-motion: reduce) {
  .skeleton::after {
    animation: none;
  }
}
