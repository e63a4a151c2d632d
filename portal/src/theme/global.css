@import './mantine.css';
@import '@fontsource-variable/inter';
/* Downloaded only by a page that shows a Devanagari name. */
@import '@fontsource-variable/noto-sans-devanagari';

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.02em;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .fade-in {
    animation: fade-in 160ms ease-out;
  }
}

/* Content that scrolls under a sticky footer fades out instead of being cut. */
.sticky-footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  background: linear-gradient(transparent, var(--color-card) 16px);
}
