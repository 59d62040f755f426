h1,
h2,
h3,
p,
ul,
pre {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3,
strong,
button,
a {
  font:
    1em PlusJakartaSans-Bold,
    sans-serif;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 15px;
}

h3,
small,
.hint {
  color: var(--text-secondary);
}

small {
  display: block;
  font:
    12px/1.4 PlusJakartaSans-Medium,
    sans-serif;
}

code,
pre {
  font:
    12px/1.5 JetBrainsMono-Medium,
    monospace;
  white-space: pre-wrap;
}

header,
section {
  margin-bottom: 12px;
}

header img {
  border-radius: 12px;
  background: #f5f8e9;
}

dialog {
  width: 360px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  color: inherit;
}

dialog::backdrop {
  background: rgb(12 20 8 / 62%);
}

dialog pre {
  max-height: 60dvh;
  overflow-y: auto;
}

section,
dialog form {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px 16px 16px;
  border-radius: 18px;
  background: var(--surface);
}

button,
a,
input,
select {
  box-sizing: border-box;
  min-width: 0;
  min-height: 36px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
}

a {
  text-align: center;
  text-decoration: none;
}

input,
select {
  font: inherit;
}

:is(button:enabled, a):hover {
  cursor: pointer;
  filter: brightness(0.94);
}

button:disabled {
  opacity: 0.55;
}

.primary,
[aria-pressed='true'] {
  border-color: transparent;
  background: var(--primary);
  color: var(--surface);
}

.scan {
  --primary: var(--scan);
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.fill {
  flex: 1;
  min-width: 0;
}

.notice {
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--surface-muted);
}

.notice.listening {
  background: var(--scan-soft);
  color: var(--scan);
}

.list {
  display: grid;
  gap: 4px;
  align-content: start;
  list-style: none;
}

.scroll {
  height: 164px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.list-button {
  align-items: baseline;
  width: 100%;
  padding-block: 9px;
  border: 0;
  background: var(--surface-muted);
  outline-offset: -2px;
  text-align: left;
}

.vibration {
  animation: highlight 1s;
}

@keyframes highlight {
  from {
    background: var(--scan);
  }
}
