.table-scroll {
  position: relative;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  max-width: 260px;
  padding: 8px 10px;
  text-align: left;
}

tr > :first-child {
  padding-left: 20px;
}

tr > :last-child {
  padding-right: 20px;
}

thead th {
  height: 36px;
  background: var(--surface-muted);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  white-space: nowrap;
}

tbody tr {
  height: 62px;
  background: var(--surface);
}

tbody tr + tr {
  border-top: 1px solid var(--border);
}

tbody small {
  font-weight: 500;
}

td code {
  color: var(--text-secondary);
}

.table-compact tbody tr {
  height: 43px;
}

.wide-cell {
  width: 48%;
}

/* Stays in view when long values make the table scroll. */
.row-link {
  position: sticky;
  right: 0;
  background: inherit;
  width: 1%;
  text-align: right;
}

tr:has(.row-link):hover {
  background: var(--background);
}

tr > .checkbox-cell {
  padding: 0;
  text-align: center;
}

.checkbox-cell label {
  display: grid;
  place-items: center;
  min-height: 44px;
  cursor: pointer;
}

@media (width < 960px) {
  th,
  td {
    padding-inline: 6px;
  }
}
