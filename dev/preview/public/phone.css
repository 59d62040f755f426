:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A small phone has a thin status bar and a home button. */
@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  body::after {
    display: none;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override where it is read. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

#app {
  display: flex;
}

#app:empty {
  background: #2b4d21;
}

#app:empty::before {
  content: 'Loading Cassis…';
  margin: auto;
  padding: 32px;
  color: white;
  font:
    17px/1.5 PlusJakartaSans-SemiBold,
    sans-serif;
  text-align: center;
}

.awaiting-lock #app:empty::before {
  content: 'Cassis is open in another tab. Close that tab to continue here, or use a private window as a second phone.';
}

#app > pre {
  margin: 0;
  padding: 64px 16px;
  overflow: auto;
  background: #921a14;
  color: white;
  white-space: pre-wrap;
}

#status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 24px 0 32px;
  color: white;
  font:
    15px PlusJakartaSans-Bold,
    sans-serif;
  pointer-events: none;
}

#status-bar time {
  flex: 1;
}

#status-bar time::before {
  content: attr(datetime);
}

/* The home indicator. */
body::after {
  content: '';
  position: fixed;
  inset: auto calc(50% - 67px) 8px;
  z-index: 10000;
  height: 5px;
  border-radius: 3px;
  background: #1d2611;
  pointer-events: none;
}

@media (prefers-color-scheme: dark) {
  body::after {
    background: #f0f5e6;
  }
}
