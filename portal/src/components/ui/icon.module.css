.icon {
  display: block;
  flex: none;
  background: currentColor;
  mask-size: contain;
  /* High-contrast modes would otherwise replace the background and erase the icon. */
  forced-color-adjust: preserve-parent-color;
}
