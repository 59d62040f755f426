.sidebar {
  --focus-ring: var(--header-progress);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  padding: 24px 16px 16px;
  overflow-y: auto;
  border-radius: 0 var(--radius-header) var(--radius-header) 0;
  background:
    var(--sidebar-picture, none) bottom / 100% auto no-repeat,
    linear-gradient(var(--header-start), var(--header-end));
  color: var(--on-header);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 4px;
  color: var(--on-header-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.brand img {
  border-radius: var(--radius-control);
}

.brand strong {
  display: block;
  color: var(--on-header);
  font-size: 1.4375rem;
  font-weight: 800;
  line-height: 1.2;
}

.sidebar nav {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin: 28px 0 auto;
}

.sidebar nav a {
  --icon-size: 21px;
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--touch-target);
  padding-inline: 12px;
  border-radius: var(--radius-control);
  font-size: 1rem;
  white-space: nowrap;
}

.sidebar nav a:hover {
  background: var(--header-control);
}

.sidebar nav a[aria-current] {
  background: var(--background);
  color: var(--primary);
  font-weight: 700;
}

.badge {
  min-width: 24px;
  margin-left: auto;
  padding: 3px 5px;
  border-radius: var(--radius-pill);
  background: var(--header-inset);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 18px;
  text-align: center;
  flex: none;
}

[aria-current] .badge {
  background: var(--primary);
  color: var(--on-primary);
}

.sidebar-user {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 16px;
  padding: 16px 0 0 4px;
  border-top: 1px solid var(--header-divider);
  color: var(--on-header-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.sidebar-user :is(a, strong) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sidebar-user strong {
  display: block;
  color: var(--on-header);
  font-size: 0.875rem;
}

.sidebar-user .button {
  border: 0;
  background: var(--header-control);
  color: var(--on-header);
}

@media (width >= 1180px) and (height >= 770px) {
  .sidebar {
    --sidebar-picture: url('../images/field-rows.svg');
    padding-bottom: 112px;
  }
}

@media (width < 1180px) {
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 12px;
    height: auto;
    padding: 16px 20px 12px;
    border-radius: 0 0 var(--radius-header) var(--radius-header);
  }

  .sidebar nav {
    flex-flow: row wrap;
    justify-content: space-between;
    order: 1;
    gap: 0;
    width: 100%;
    margin: 0;
  }

  .sidebar nav a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding: 8px 10px;
    font-size: 0.8125rem;
  }

  .badge {
    position: absolute;
    top: 4px;
    left: calc(50% + 10px);
  }

  .sidebar-user {
    margin: 0;
    padding: 0;
    border: 0;
    text-align: right;
  }
}
