.table-scroller {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

th,
td {
  padding: var(--space-sm);
  border-top: var(--separator);
  text-align: left;

  &:first-child {
    padding-left: var(--space-lg);
  }

  &:last-child {
    padding-right: var(--space-lg);
  }

  &[data-numeric='true'] {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }

  &[data-numeric='true'] + :not([data-numeric='true']) {
    padding-left: var(--space-xl);
  }
}

th {
  background: color-mix(in srgb, var(--color-fill) 45%, transparent);
  color: var(--color-text-muted);
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;

  button {
    display: inline-flex;
    align-items: center;
    gap: var(--space-xs);
    min-height: var(--space-xl);
    border-radius: var(--radius-badge);
  }

  button:hover,
  &[aria-sort$='ending'] {
    color: var(--color-text);
  }

  .icon {
    width: 0.75rem;
    height: 0.75rem;
  }
}

tbody tr {
  position: relative;
  height: 3.5rem;

  &:has(.row-button):hover {
    background: color-mix(in srgb, var(--color-fill) 55%, transparent);
  }
}

.row-button {
  display: block;
  width: 100%;
  outline: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible::after {
    outline: var(--focus-ring);
    outline-offset: -2px;
  }
}

.pagination {
  --control-height: 2rem;

  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  border-top: var(--separator);
}

td .button {
  --control-height: 2rem;
}

td .row {
  gap: var(--space-md);
}

td time {
  min-width: 5.5rem;
}

@media (width < 87rem) {
  td .drawing {
    display: none;
  }
}
