.footer {
  padding-top: 8px;
}

/* Covers the dialog's bottom padding, so that no field shows below the buttons. */
.footer[data-sticky] {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: 0 calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 8px var(--mb-padding) var(--mb-padding);
  background: var(--color-card);
}
