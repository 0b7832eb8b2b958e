[data-series='workshop'],
[data-series='business'] {
  background: var(--color-info-solid);
}

[data-series='other'],
[data-series='commute'] {
  background: var(--color-text-muted);
}

[data-series='fuel'],
[data-series='private'] {
  background: var(--color-border-strong);
}

.chart {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: var(--space-sm) var(--space-lg) var(--space-lg);
}

.chart-plot {
  position: relative;
  display: grid;
  flex: 1;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  min-height: 11rem;
  margin: 0 0 2.5rem 5rem;
}

.chart-tick {
  position: absolute;
  width: 100%;
  border-top: var(--separator);

  small {
    position: absolute;
    right: calc(100% + var(--space-sm));
    white-space: nowrap;
    translate: 0 -50%;
  }
}

.chart-bar {
  position: relative;
  display: flex;
  flex-direction: column-reverse;
  align-items: center;
  border-radius: var(--radius-badge);

  > [data-series] {
    flex: none;
    width: min(66%, 4.5rem);
    min-height: 3px;
    border-bottom: 1px solid transparent;
    border-radius: 3px;
    background-clip: padding-box;
  }

  > small {
    position: absolute;
    top: calc(100% + var(--space-sm));
  }

  &:is(:hover, :focus-visible) {
    background: color-mix(in srgb, var(--color-fill) 70%, transparent);

    .chart-tooltip {
      display: grid;
    }
  }
}

.chart-legend {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-xl);
  font-size: 0.75rem;

  [data-series] {
    width: var(--space-sm);
    height: var(--space-sm);
    border-radius: var(--radius-full);
  }
}

.chart-tooltip {
  position: absolute;
  top: 0;
  right: 100%;
  z-index: 1;
  display: none;
  gap: var(--space-xs);
  padding: var(--space-md);
  border: var(--border);
  border-radius: var(--radius-small);
  background: var(--color-raised);
  box-shadow: 0 4px 16px var(--color-shadow);
  white-space: nowrap;
  pointer-events: none;

  .chart-legend {
    flex-direction: column;
  }
}

.share-list {
  display: grid;
  gap: var(--space-md);
  padding: 0 var(--space-lg) var(--space-lg);
}

.share-track {
  margin-top: var(--space-xs);
  border-radius: var(--radius-full);
  background: var(--color-fill);

  > div {
    height: 6px;
    border-radius: inherit;
  }
}
