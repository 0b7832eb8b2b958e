.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--control-height, 2.25rem);
  height: var(--control-height, 2.25rem);
  border-radius: var(--radius-small);
  font-weight: 500;
  white-space: nowrap;
  transition:
    background-color 0.1s,
    scale 0.1s;

  &:has(.button-label) {
    padding: 0 var(--space-md);
  }

  &:hover {
    background: var(--color-fill);
  }

  &:active {
    scale: 0.97;
  }

  &.secondary {
    border: var(--border);
  }

  &.primary {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }

  &.danger {
    background: var(--color-danger-fill);
    color: var(--color-danger-text);
  }

  &.primary:hover {
    opacity: 0.85;
  }

  &.danger:hover {
    box-shadow: inset 0 0 0 1px var(--color-danger-solid);
  }

  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }
}

.spinner {
  width: 1rem;
  height: 1rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: var(--radius-full);
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.segmented-control {
  display: flex;
  flex: none;
  padding: 3px;
  border-radius: var(--radius-small);
  background: var(--color-fill);

  label {
    position: relative;
    flex: auto;
    padding: 5px var(--space-md);
    border-radius: 6px;
    color: var(--color-text-muted);
    font-weight: 500;
    text-align: center;
    white-space: nowrap;
  }

  label:has(:checked) {
    background: light-dark(var(--artwork-white), var(--color-border));
    box-shadow: 0 1px 3px var(--color-shadow);
    color: var(--color-text);
  }

  label:has(:focus-visible) {
    outline: var(--focus-ring);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.search-field {
  position: relative;
  display: grid;
  align-items: center;
  width: min(24rem, 100%);

  .icon {
    position: absolute;
    left: var(--space-md);
    color: var(--color-text-muted);
  }

  input {
    min-width: 0;
    padding-left: 2.25rem;
  }
}

.text-link {
  min-height: var(--space-xl);
  color: var(--color-text-muted);
  font-size: 0.75rem;
  text-decoration: underline;
}
