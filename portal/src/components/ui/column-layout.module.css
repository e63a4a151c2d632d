.columns {
  display: grid;
  grid-template-columns: minmax(0, 8fr) minmax(0, 5fr);
  gap: var(--mantine-spacing-section);
}

@media (width < 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
