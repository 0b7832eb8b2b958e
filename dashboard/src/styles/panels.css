.panel {
  display: flex;
  flex-direction: column;
  border: var(--border);
  border-radius: var(--radius-base);
  background: var(--color-raised);

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-lg);
    padding: var(--space-lg);
  }

  > .skeleton,
  > .stack,
  > .list {
    padding: 0 var(--space-lg) var(--space-lg);
  }

  > [aria-busy] > .list {
    padding: 0 var(--space-lg);
  }
}

.list > li {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) 0;

  + li {
    border-top: var(--separator);
  }

  > .text-pair {
    flex: 1;
  }
}

.key-figures {
  display: grid;
  grid-template-columns: 1.3fr repeat(4, 1fr);
  gap: var(--space-lg);

  > a {
    gap: var(--space-xs);
    padding: var(--space-lg);
    border-radius: var(--radius-base);
  }

  > .panel:hover {
    border-color: var(--color-border-strong);
  }

  .figure {
    font-size: 2.5rem;
    line-height: 3rem;
    white-space: nowrap;
  }

  .lineup {
    right: var(--space-sm);
    bottom: var(--space-xs);
    width: 15rem;
  }

  > .backdrop {
    --horizon: 88%;

    min-height: 9rem;
  }

  @media (width < 75rem) {
    grid-template-columns: 1fr 1fr;

    > .backdrop {
      grid-column: span 2;
    }
  }
}

.fact-list {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: var(--space-lg);

  dd {
    font-weight: 500;
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
  gap: var(--space-sm);

  > * {
    display: grid;
    place-content: center;
    place-items: center;
    gap: var(--space-sm);
    aspect-ratio: 3 / 2;
    overflow: hidden;
    border-radius: var(--radius-small);
    background: var(--color-fill);
  }

  img {
    width: 100%;
    object-fit: contain;
  }
}

.export-list > li {
  padding: var(--space-md) 0;
}

.user-text {
  white-space: pre-wrap;
}

.export-period {
  align-items: start;
}

.vehicle-heading {
  justify-content: space-between;
  padding: var(--space-md);
  border-radius: var(--radius-base);
  background: var(--color-fill);

  .row {
    gap: var(--space-md);
  }

  .drawing {
    width: 6.5rem;
  }
}

.checklist {
  > li {
    padding-block: var(--space-xs);
  }

  [data-passed='true'] label:has(:checked) {
    color: var(--color-success-text);
  }

  [data-passed='false'] label:has(:checked) {
    color: var(--color-danger-text);
  }
}

.timeline > li {
  position: relative;
  margin-left: var(--space-xs);
  padding: 0 0 var(--space-lg) var(--space-lg);
  border-left: var(--border);

  &:last-child {
    padding-bottom: 0;
    border-color: transparent;
  }

  &::before {
    content: '';
    position: absolute;
    left: -5px;
    width: 9px;
    height: 9px;
    border-radius: var(--radius-full);
    background: var(--color-info-solid);
  }

  > * {
    translate: 0 -6px;
  }
}
