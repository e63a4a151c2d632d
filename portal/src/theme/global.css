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
