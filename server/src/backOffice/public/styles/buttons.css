.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active,
[aria-busy] .button {
  opacity: 0.7;
}

.button-primary {
  padding-inline: 24px;
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button-primary:hover {
  filter: brightness(1.15);
}

.button-danger {
  border-color: var(--danger);
  color: var(--danger);
}

.button-large {
  --icon-size: 22px;
  width: 100%;
  min-height: 58px;
  border-radius: var(--radius-button);
  font-size: 1.0625rem;
}

.button-icon {
  --icon-size: 22px;
  width: var(--touch-target);
  padding: 0;
}

.link {
  --icon-size: 17px;
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  color: var(--primary);
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}

.text-link,
.link:hover,
:is(th, h2, .sidebar-user) a:hover {
  text-decoration: underline;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: var(--radius-button);
  background: var(--surface-muted);
}

.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--touch-target);
  padding-inline: 14px;
  border-radius: 15px;
  font-weight: 700;
}

.tabs a:hover {
  background: var(--progress-track);
}

.tabs a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}
