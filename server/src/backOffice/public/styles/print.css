@page {
  size: A4;
  margin: 10mm;
}

.print-toolbar,
.sheet {
  max-width: 210mm;
  margin: 16px auto;
}

/* Sixty dense rows and the longest details fit the 277 mm between the margins. */
.sheet {
  --text-secondary: var(--on-paper);
  --border: var(--paper-rule);
  --row-height: 5mm;
  padding: 10mm;
  background: var(--paper);
  box-shadow: var(--card-shadow);
  color: var(--on-paper);
  font-size: 9pt;
  line-height: 1.25;
}

.sheet-dense {
  --row-height: 3.1mm;
  font-size: 7.5pt;
  line-height: 1.1;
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
  gap: 0.5mm 4mm;
  margin-block: 2mm;
}

.sheet dt {
  font-weight: 700;
}

.sheet tr,
.sheet tr > :is(th, td) {
  height: var(--row-height);
  padding: 0 3mm 0 0;
  background: none;
  font-size: inherit;
  line-height: 1;
  white-space: nowrap;
}

.sheet thead tr {
  border-bottom: 1px solid;
}

.sheet-bin-type {
  width: 45%;
  max-width: 0;
  overflow-x: clip;
  text-overflow: ellipsis;
}

.sheet .table-scroll {
  overflow: visible;
}

.sheet footer {
  display: flex;
  gap: 8mm;
  margin-top: 9mm;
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
    margin: 0;
    padding: 0;
    box-shadow: none;
  }
}
