*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font: 500 0.875rem/1.43 var(--font-sans);
  overflow-wrap: break-word;
  word-spacing: 0.06em;
}

h1,
.large-value {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.4px;
  line-height: 1.21;
}

h2 {
  font-size: 1.1875rem;
  font-weight: 800;
  line-height: 1.37;
}

h3 {
  font-size: 1rem;
  font-weight: 700;
}

strong {
  font-weight: 700;
}

small,
.facts dt {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.2px;
  line-height: 1.31;
}

code {
  font-family: var(--font-mono);
  font-variant-ligatures: none;
}

a {
  color: inherit;
  text-decoration: none;
  text-underline-offset: 3px;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--focus-ring, var(--tile-start));
  outline-offset: 2px;
}

.icon {
  display: inline-flex;
  flex: none;
  width: var(--icon-size, 20px);
  height: var(--icon-size, 20px);
}

/* The class names that Ionicons puts in its SVG markup. */
.ionicon {
  width: 100%;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 38px;
}

.muted {
  color: var(--text-secondary);
}

.no-wrap {
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
