.figures {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 16px;
}

.figure {
  padding: 16px;
}

.figure .icon-tile {
  float: right;
}

.figure-value {
  margin: 3px 0 6px;
  font-size: 2.5rem;
  font-weight: 800;
  letter-spacing: -1px;
  line-height: 1.15;
}

.figure-value span {
  margin-left: -3px;
  color: var(--text-secondary);
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: 0;
}

.load-summary {
  display: flex;
  align-items: center;
  gap: 16px 20px;
  padding: 16px 24px 16px 20px;
}

/* Shrinks to its minimum before the details beside it wrap. */
.load-summary .lorry {
  flex: 0 100000 218px;
  min-width: 130px;
}

.load-size {
  flex: none;
}

.facts {
  display: flex;
  flex: auto;
  align-items: start;
  justify-content: space-between;
  gap: 12px 20px;
  margin-left: 12px;
  padding: 8px 0 8px 32px;
  border-left: 1px solid var(--border);
}

.facts dd {
  margin-top: 2px;
  font-size: 1rem;
  font-weight: 700;
  overflow-wrap: anywhere;
}

.manifest .card-header > div {
  flex: 1 1 200px;
  min-width: 0;
}

.manifest .search-box {
  width: 200px;
}

.manifest:has([open]) .when-collapsed,
.manifest:not(:has([open]), .is-filtered) .when-expanded,
.manifest.is-filtered .when-unfiltered,
.manifest:not(.is-filtered) .when-filtered {
  display: none;
}

.manifest [open] .icon {
  rotate: 180deg;
}

/* With bins ticked, a press on "Return all bins" would be a mistake. */
.content:has([name='binIds']:checked) button[value='all'] {
  display: none;
}

.divider {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-block: 4px;
}

.divider::before,
.divider::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--border);
}

.lorry-ground {
  fill: var(--progress-track);
}

.lorry-bin {
  fill: var(--tile-start);
  stroke: var(--tile-start);
}

.lorry-fruit {
  fill: var(--tile-end);
}

.lorry-slot {
  fill: none;
  stroke: var(--border-strong);
  opacity: 0.7;
}

.lorry-chassis {
  fill: var(--text-primary);
}

.lorry-cab {
  fill: var(--primary);
}

.lorry-window {
  fill: var(--primary-soft);
}

.lorry-lamp {
  fill: var(--lamp);
}

.lorry-tyre {
  fill: var(--text-primary);
  stroke: var(--surface);
  stroke-width: 1.5;
}

.lorry-hub {
  fill: none;
  stroke: var(--progress-track);
  stroke-width: 4;
}

@media (width < 960px) {
  .figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  /* The haulier column. */
  .submission-table tr > :nth-child(3) {
    display: none;
  }

  .load-summary {
    flex-wrap: wrap;
  }

  .facts {
    flex-basis: 100%;
    flex-wrap: wrap;
    margin: 0;
    padding: 0;
    border: 0;
  }
}
