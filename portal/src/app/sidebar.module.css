.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 232px;
  height: 100dvh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--color-card-border);
  background: var(--color-card);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 10px 22px;
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  letter-spacing: -0.02em;
}

.links {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  padding-bottom: 12px;
}

.item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 40px;
  flex: none;
  padding: 0 12px;
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: var(--mantine-radius-xl);
  background: var(--mantine-color-text);
  color: var(--color-card);
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
  line-height: var(--mantine-line-height-xs);
  text-align: center;
}

.connection {
  margin-bottom: 12px;
  padding: 8px 12px;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-background);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.account {
  padding-top: 12px;
  border-top: 1px solid var(--color-card-border);
}

@media (width < 1100px) {
  .wideOnly {
    display: none;
  }
}

/* A navigation rail leaves a narrow window's width to the tables. */
@media (768px <= width < 1100px) {
  .sidebar {
    width: 92px;
    padding-inline: 8px;
  }

  .brand {
    justify-content: center;
  }

  .connection {
    margin-inline: -4px;
    padding-inline: 0;
    font-size: 11px;
    text-align: center;
  }

  .sidebar .item {
    flex-direction: column;
    gap: 4px;
    padding: 12px 2px 8px;
    font-size: var(--mantine-font-size-xs);
    line-height: 1.25;
    text-align: center;
  }

  .count {
    position: absolute;
    top: 2px;
    right: 4px;
    min-width: 20px;
    padding: 0 5px;
  }
}

/* On a phone, or at 200% zoom, the menu wraps above the page. */
@media (width < 768px) {
  .sidebar {
    position: static;
    flex-flow: row wrap;
    width: auto;
    height: auto;
    padding: 8px;
    border-right: 0;
    border-bottom: 1px solid var(--color-card-border);
  }

  .brand {
    padding: 0 8px 0 4px;
  }

  .links,
  .account {
    display: contents;
  }

  .item {
    gap: 6px;
    width: auto;
    padding-inline: 10px;
  }

  .item > [aria-hidden] {
    display: none;
  }

  .connection {
    align-self: center;
    margin-bottom: 0;
  }
}
