.trace-search .input {
  font: 700 1.0625rem var(--font-mono);
}

.bin-picture {
  width: 100%;
  height: 217px;
  padding: 24px;
  border-radius: 16px;
  background: var(--primary-soft);
}

.tag-box {
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
}

.tag-box code {
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: 0.4px;
}

.tag-box-matched {
  border-color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.timeline li {
  position: relative;
  display: grid;
  grid-template-columns: 40px minmax(0, 1fr);
  align-items: start;
  gap: 14px;
}

.timeline li:not(:last-child) {
  padding-bottom: 20px;
}

.timeline li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 40px auto 0 19px;
  border-left: 2px solid var(--border);
}

.timeline .icon-tile {
  --icon-size: 20px;
  width: 40px;
  border-radius: 50%;
}

.trip-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 10px;
  min-height: 40px;
}

.trip-heading .chip {
  margin-left: auto;
}

.trip-stages {
  --icon-size: 16px;
  display: grid;
  grid-template-columns: 1fr auto 1fr auto 1fr;
  gap: 10px;
  margin-top: 6px;
  padding: 16px;
  border-radius: var(--radius-control);
  background: var(--background);
  overflow-wrap: anywhere;
}

.trip-stages > .icon {
  align-self: center;
  color: var(--text-secondary);
}

.trip-stages strong {
  display: flex;
  gap: 6px;
}

.trip-stages strong .icon {
  margin-top: 2px;
  color: var(--stage-color, var(--primary));
}

.trip-stages small {
  margin-top: 4px;
}

.trip-driver {
  display: inline-block;
}

.stage-submitted {
  --stage-color: var(--info);
}

.stage-rejected {
  --stage-color: var(--danger);
}

.trip-footnote {
  grid-column: 1 / -1;
  padding-top: 10px;
  border-top: 1px solid var(--border);
  font-variant-numeric: tabular-nums;
}

@media (width < 960px) {
  .bin-picture {
    display: none;
  }
}
