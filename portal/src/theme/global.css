@import './mantine.css';
@import '@fontsource-variable/inter';

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.02em;
}
