.footer {
  padding-top: 8px;
}

/* Covers the dialog's bottom padding, so that no field shows below the buttons. */
.dialogFooter {
  margin: -12px calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 20px var(--mb-padding) var(--mb-padding);
}
