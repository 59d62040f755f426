fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
  font-weight: 700;
}

[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
  cursor: pointer;
}

.input {
  width: 100%;
  min-height: var(--touch-target);
  padding: 11px 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

select.input {
  padding-right: 36px;
  appearance: none;
  text-overflow: ellipsis;
  background: conic-gradient(
      from -45deg at bottom,
      currentColor 90deg,
      transparent 0
    )
    right 16px center / 12px 6px no-repeat var(--surface);
}

textarea.input {
  resize: vertical;
}

.input::placeholder {
  color: var(--text-placeholder);
  font: 500 0.875rem var(--font-sans);
}

.input:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  font-weight: 700;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-weight: 700;
}

.checkbox,
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}

.checkbox {
  margin: -4px 0 4px;
  font-weight: 700;
}

.choice {
  min-height: var(--touch-target);
  padding: 10px 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.pills label {
  --icon-size: 16px;
  position: relative;
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 3px;
  min-height: var(--touch-target);
  padding-inline: 8px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-pill);
  font-weight: 700;
}

.pills input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
}

.pills input:not(:checked) + .icon {
  display: none;
}

:is(.choice, .pills label):has(:checked) {
  border-color: var(--primary);
  background: var(--primary-soft);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.search {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-width: 100%;
}

.search select {
  width: 230px;
  font-size: 0.875rem;
}

.search-box {
  position: relative;
  width: 340px;
  max-width: 100%;
}

.search-box .icon {
  position: absolute;
  top: 14px;
  left: 15px;
  color: var(--text-secondary);
}

.search-box .input {
  padding: 0 8px 0 44px;
}
