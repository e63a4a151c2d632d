.layout {
  display: flex;
  align-items: flex-start;
}

.main {
  flex: 1;
  min-width: 0;
  max-width: 1480px;
  margin-inline: auto;
  padding: 28px 28px 20px;
}

@media (width < 1100px) {
  .main {
    padding: 20px;
  }
}

@media (width < 768px) {
  .layout {
    display: block;
  }

  .main {
    padding: 16px 12px;
  }
}
