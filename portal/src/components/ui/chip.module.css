.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: var(--mantine-radius-xl);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, currentColor 12%, transparent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: var(--mantine-line-height-xs);
  white-space: nowrap;
}

.chip::before {
  content: '';
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
}
