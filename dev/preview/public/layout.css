:root {
  color-scheme: light dark;
  --page: light-dark(#e4e9d3, #080c07);
  --surface: light-dark(#ffffff, #1a2416);
  --surface-muted: light-dark(#eff4e0, #25321f);
  --border: light-dark(#788961, #7c9069);
  --text: light-dark(#1d2611, #f0f5e6);
  --text-secondary: light-dark(#404f2a, #bccaaa);
  --primary: light-dark(#2b4d21, #b4d97c);
  --scan: light-dark(#5b1e70, #d7aeeb);
  --scan-soft: light-dark(#f4eaf8, #33213c);
  --bezel: light-dark(#171b12, #39432f);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.45 PlusJakartaSans-Medium,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 8px solid var(--bezel);
  border-radius: 48px;
  background: #2b4d21;
  box-shadow: 0 20px 50px rgb(12 20 8 / 25%);
}

.panel-content {
  box-sizing: border-box;
  width: min(740px, 100vw - 486px);
  height: min(860px, 100dvh - 24px);
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 0 12px;
}

.panel-toggle {
  display: none;
}

/* One column, with the logins first because every visit starts with them. */
@media (max-width: 1099px) {
  .panel-columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .panel-columns > div {
    display: contents;
  }

  .logins {
    order: -1;
  }
}

@media (max-width: 799px) {
  body {
    gap: 0;
  }

  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  /* Inside the status bar, where the app has no controls. */
  #panel .panel-toggle {
    position: fixed;
    top: 6px;
    left: 50%;
    display: block;
    min-height: 34px;
    border: 0;
    border-radius: 17px;
    background: #0c1408;
    color: white;
    translate: -50%;
    white-space: nowrap;
  }

  #panel .panel-toggle.listening {
    background: #5b1e70;
  }

  .panel-content {
    position: fixed;
    inset: auto 0 0;
    width: auto;
    height: 60dvh;
    padding: 16px 12px;
    border-radius: 24px 24px 0 0;
    background: var(--page);
    box-shadow: 0 -8px 32px rgb(12 20 8 / 40%);
  }

  .panel-toggle[aria-expanded='false'] + .panel-content {
    visibility: hidden;
  }

  @media (max-height: 600px) {
    #panel .panel-toggle {
      top: 0;
      min-height: 20px;
      padding-block: 0;
    }
  }
}
