dialog[open] {
  display: flex;
  flex-direction: column;
  width: 38rem;
  max-height: calc(100vh - var(--space-xxxl));
  margin: auto;
  padding: 0;
  border: var(--border);
  border-radius: var(--radius-sheet);
  background: var(--color-raised);
  box-shadow: 0 16px 48px var(--color-shadow);
  color: inherit;
  animation: appear 0.16s;

  &::backdrop {
    background: var(--color-scrim);
  }

  &[data-wide='true'] {
    width: 58rem;
  }

  dialog {
    width: 27rem;
  }

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: var(--space-lg) var(--space-lg) var(--space-sm) var(--space-xl);
  }

  > header h2 {
    min-width: 0;
    font-size: 1.125rem;
  }

  > footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: end;
    gap: var(--space-sm);
    padding: var(--space-lg) var(--space-xl);
    border-top: var(--separator);
  }
}

.dialog-body {
  padding: var(--space-xs) var(--space-xl) var(--space-xl);
  overflow-y: auto;
}
