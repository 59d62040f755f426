@page {
  size: A4;
  margin: 10mm;
}

.print-toolbar,
.sheet {
  max-width: 210mm;
  margin: 16px auto;
}

/* The sheet has the height of the page, and the rows share what the details leave. */
.sheet {
  --surface: var(--paper);
  --surface-muted: var(--paper);
  --text-secondary: var(--on-paper);
  --border: var(--paper-rule);
  --row-capacity: 32;
  display: flex;
  flex-direction: column;
  height: 296mm;
  padding: 10mm;
  background: var(--paper);
  box-shadow: var(--card-shadow);
  color: var(--on-paper);
  font-size: 8pt;
  line-height: 1.1;
}

.sheet-dense {
  --row-capacity: 62;
}

.sheet h1 {
  font-size: 15pt;
}

.sheet h2 {
  font-size: 12pt;
}

.sheet img {
  border-radius: 8px;
}

.sheet dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 0.8mm 4mm;
  margin-block: 2mm;
}

.sheet dt {
  font-weight: 700;
}

.sheet .table-scroll {
  flex: 1;
  overflow: visible;
  container-type: size;
}

.sheet tr,
.sheet tr > :is(th, td) {
  --row-height: calc(100cqh / var(--row-capacity));
  height: var(--row-height);
  padding: 0 3mm 0 0;
  font-size: min(9pt, var(--row-height) * 0.8);
  line-height: 1;
  white-space: nowrap;
}

.sheet thead tr {
  border-bottom: 1px solid;
}

.sheet-bin-type {
  width: 36%;
  max-width: 0;
  overflow-x: clip;
  text-overflow: ellipsis;
}

.sheet footer {
  display: flex;
  gap: 8mm;
  margin-top: 7mm;
}

.sheet footer span {
  flex: 1;
  padding-top: 1mm;
  border-top: 1px solid;
}

@media print {
  body {
    background: none;
  }

  .print-toolbar,
  .sidebar,
  .skip-link {
    display: none;
  }

  .sheet {
    height: 276mm;
    margin: 0;
    padding: 0;
    box-shadow: none;
  }
}
