.app {
  display: grid;
  grid-template-columns: 228px minmax(0, 1fr);
  align-items: start;
}

.content {
  width: 100%;
  max-width: 1440px;
  margin-inline: auto;
  padding: 24px 28px;
  outline: none;
}

.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 1;
}

.skip-link:not(:focus) {
  translate: 0 -80px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack-compact {
  gap: 10px;
}

.inline,
.spread,
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.spread {
  justify-content: space-between;
}

.page-heading {
  flex: 1 1 200px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 348px;
  align-items: start;
  gap: 16px;
}

.columns-narrow-first {
  grid-template-columns: 328px minmax(0, 1fr);
}

.standalone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 24px 16px 12vh;
  background:
    url('../images/field-rows.svg') left 0 bottom -12vw / 100% auto no-repeat,
    linear-gradient(var(--header-start), var(--header-end));
}

.standalone .card {
  width: min(100%, 460px);
  padding: 28px;
}

@media (width < 1180px) {
  .app {
    display: block;
  }

  .content {
    padding: 20px;
  }
}

@media (width < 960px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
