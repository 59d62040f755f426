.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.card-body {
  padding: 20px;
}

.card-header,
.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}

.card-header {
  min-height: 74px;
  padding: 10px 12px 10px 20px;
}

.card-footer {
  min-height: 56px;
  padding-inline: 20px;
  border-top: 1px solid var(--border);
}

.chip {
  --icon-size: 15px;
  display: inline-flex;
  align-items: center;
  gap: 5px;
  min-height: 28px;
  padding: 0 10px 0 8px;
  border-radius: var(--radius-pill);
  font-size: 0.8125rem;
  font-weight: 700;
  vertical-align: middle;
  white-space: nowrap;
}

.plate {
  display: inline-block;
  padding: 0 7px;
  border: 1px solid;
  border-radius: 6px;
  background: var(--plate);
  color: var(--on-plate);
  font-size: 0.875rem;
  font-weight: 800;
  white-space: nowrap;
}

.icon-tile {
  --icon-size: 22px;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  font-weight: 700;
  overflow-wrap: anywhere;
}

.note {
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: var(--surface-muted);
}

.option-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 16px;
}

.details div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 42px;
}

.details div + div {
  border-top: 1px solid var(--border);
}

.details dt {
  flex: none;
  color: var(--text-secondary);
}

.details dd {
  min-width: 0;
  font-weight: 700;
  text-align: right;
}

.empty-message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  max-width: 480px;
  margin-inline: auto;
  padding: 48px 20px;
  overflow-wrap: anywhere;
  text-align: center;
}

.standalone .empty-message {
  padding: 12px 0;
}

.empty-message .icon-tile {
  --icon-size: 34px;
  width: 72px;
  border-radius: 50%;
}

.credential {
  width: 100%;
  border: 0;
  color: inherit;
  padding: 14px 18px;
  border-radius: var(--radius-control);
  background: var(--surface-muted);
  font: 700 1.5rem var(--font-mono);
}

.tone-primary {
  background: var(--primary-soft);
  color: var(--primary);
}

.tone-success {
  background: var(--success-soft);
  color: var(--success);
}

.tone-info {
  background: var(--info-soft);
  color: var(--info);
}

.tone-warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.tone-neutral {
  background: var(--neutral-soft);
  color: var(--neutral);
}
