/* One of a set, of which one is current: a menu item or a segment. */
.choice {
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: none;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.choice:hover {
  background: var(--color-background);
}

.choice:is([aria-current], [aria-pressed='true']) {
  background: var(--color-accent-tint);
  color: var(--mantine-color-text);
}
