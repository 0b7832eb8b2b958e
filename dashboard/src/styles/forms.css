:where(input:not([type='checkbox'], [type='radio']), select, textarea) {
  min-height: var(--control-height, 2.25rem);
  padding: 0 var(--space-md);
  border: var(--border);
  border-radius: var(--radius-small);
  background: var(--color-raised);

  &:hover {
    border-color: var(--color-border-strong);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &:disabled {
    color: var(--color-text-muted);
  }

  &[aria-invalid='true'] {
    border-color: var(--color-danger-solid);
  }

  &::placeholder {
    color: var(--color-text-muted);
  }
}

select {
  padding-right: var(--space-xxl);
  appearance: none;
  background-image: url('../assets/chevron-down.svg');
  background-position: right var(--space-sm) center;
  background-size: 1rem;
  background-repeat: no-repeat;
  cursor: pointer;
}

textarea {
  min-height: 4.5rem;
  padding-block: var(--space-sm);
  resize: vertical;
  field-sizing: content;
}

input[type='checkbox'] {
  width: 1rem;
  height: 1rem;
  accent-color: var(--color-primary);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  font-weight: 500;

  :is(input, select, textarea):not(.figure) {
    font-weight: 400;
  }
}

.field-row {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: var(--space-lg);
}

.error-text {
  color: var(--color-danger-text);
}

.code-input {
  letter-spacing: 0.5em;
  text-align: center;
}

.picker-options {
  max-height: 12.5rem;
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--radius-small);

  label,
  > p {
    padding: var(--space-sm) var(--space-md);
  }

  label {
    cursor: pointer;
  }

  label:hover {
    background: var(--color-fill);
  }
}

.picker .search-field {
  flex: 1;
}
