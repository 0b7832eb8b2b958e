.logo {
  font: 600 1.625rem/1 var(--font-condensed);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.workspace {
  display: grid;
  grid-template: 100vh / 15rem minmax(40rem, 1fr);

  > main {
    overflow-y: auto;
    scrollbar-gutter: stable;
  }
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xxl) var(--space-lg) var(--space-lg);
  overflow-y: auto;
  border-right: var(--separator);
  background: color-mix(in srgb, var(--color-fill) 45%, var(--color-page));

  > .logo {
    padding: 0 var(--space-md) var(--space-sm);
  }

  > .text-pair {
    padding: var(--space-sm) var(--space-md);
    border: var(--border);
    border-radius: var(--radius-small);
    background: var(--color-raised);
  }

  a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: 2.5rem;
    margin-bottom: 2px;
    padding: 0 var(--space-md);
    border-radius: var(--radius-small);
    color: var(--color-text-muted);
    font-weight: 500;
  }

  a:hover {
    background: var(--color-fill);
  }

  a[aria-current='page'] {
    background: var(--color-fill-strong);
    color: var(--color-text);
  }

  a .icon {
    width: 1.125rem;
    height: 1.125rem;
  }
}

.page {
  max-width: 90rem;
  margin: auto;
  padding: var(--space-xl) var(--space-xxl) var(--space-xxl);
}

.page-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xl);
  margin-bottom: var(--space-sm);
}

.split-layout {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: var(--space-lg);

  > :last-child:nth-child(odd) {
    grid-column: 1 / -1;
  }

  @media (width < 75rem) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.cover-layout {
  --control-height: 2.75rem;

  display: grid;
  grid-template-columns: 6fr 5fr;
  min-height: 100vh;

  > aside {
    --horizon: 80%;

    padding: 14vh 10%;
    font-size: 1.25rem;
    line-height: 1.875rem;
    white-space: pre-line;
  }

  .logo {
    margin-bottom: var(--space-lg);
    font-size: 4rem;
  }

  .lineup {
    right: 4%;
    bottom: 14%;
    width: 104%;
  }

  > main {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-xl);
    padding: var(--space-xl);
  }

  > main > .segmented-control {
    align-self: end;
  }

  > main > .stack {
    width: min(24rem, 100%);
  }

  @media (width < 50rem) {
    grid-template-columns: 1fr;

    > aside {
      display: none;
    }
  }
}
