[data-status='neutral'] {
  background: var(--color-neutral-fill);
  color: var(--color-neutral-text);
}

[data-status='info'] {
  background: var(--color-info-fill);
  color: var(--color-info-text);
}

[data-status='success'] {
  background: var(--color-success-fill);
  color: var(--color-success-text);
}

[data-status='warning'] {
  background: var(--color-warning-fill);
  color: var(--color-warning-text);
}

[data-status='danger'] {
  background: var(--color-danger-fill);
  color: var(--color-danger-text);
}

.badge {
  display: inline-block;
  padding: 3px var(--space-sm);
  border-radius: var(--radius-badge);
  font-size: 0.75rem;
  font-weight: 500;
  line-height: 1rem;
  white-space: nowrap;
}

.icon-plate {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  font-size: 1.125rem;
  border-radius: 28%;

  .icon {
    width: 1em;
    height: 1em;
  }
}

.notice {
  display: flex;
  gap: var(--space-sm);
  width: 100%;
  padding: var(--space-md);
  border-radius: var(--radius-small);

  .icon {
    margin-top: 2px;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  max-width: 28rem;
  margin: auto;
  padding: var(--space-xxxl) var(--space-xl);
  text-align: center;
  text-wrap: balance;

  .icon-plate {
    font-size: 1.625rem;
    margin-bottom: var(--space-sm);
  }

  .button {
    margin-top: var(--space-sm);
  }
}

.skeleton {
  display: grid;
  gap: var(--space-lg);
  animation: pulse 0.8s alternate infinite;

  > div {
    border-radius: var(--radius-small);
    background: var(--color-fill);
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.toast {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-base);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 500;
  translate: -50%;
  animation: appear 0.16s;
}

@keyframes appear {
  from {
    opacity: 0;
    scale: 0.97;
  }
}
