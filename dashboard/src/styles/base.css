* {
  box-sizing: border-box;
  margin: 0;
}

:root {
  color-scheme: light dark;

  --font-condensed: 'Barlow Condensed', sans-serif;
  --border: 1px solid var(--color-border);
  --separator: 1px solid var(--color-separator);
  --focus-ring: 2px solid var(--color-info-solid);
}

body {
  background: var(--color-page);
  color: var(--color-text);
  font:
    0.875rem/1.25rem Inter,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.875rem;
  letter-spacing: -0.4px;
}

h2,
h3 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.375rem;
  letter-spacing: -0.2px;
}

strong {
  font-weight: 500;
}

small,
dt {
  color: var(--color-text-muted);
  font-size: 0.75rem;
  font-weight: 400;
  line-height: 1rem;
}

a {
  color: inherit;
  text-decoration: none;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: var(--focus-ring);
  outline-offset: 1px;
}

[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 0.15s 0.15s;
}

.icon {
  flex: none;
  width: 1rem;
  height: 1rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.grow {
  flex: 1;
}

.muted {
  color: var(--color-text-muted);
}

.figure {
  font: 600 1.5rem/1.75rem var(--font-condensed);
}

.text-pair {
  display: grid;
  min-width: 0;
  font-weight: 500;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
