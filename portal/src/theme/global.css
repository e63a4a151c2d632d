/* Mantine's rules go in a cascade layer, so that ours win regardless of chunk order. */
@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import '@fontsource-variable/inter';

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.02em;
}
