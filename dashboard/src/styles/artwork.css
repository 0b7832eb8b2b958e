.backdrop {
  --backdrop: var(--artwork-blue-backdrop);
  --horizon: 78%;

  position: relative;
  overflow: hidden;
  color: var(--artwork-white);
  background: linear-gradient(
    color-mix(in srgb, var(--backdrop), black 55%),
    color-mix(in srgb, var(--backdrop), white 40%) var(--horizon),
    color-mix(in srgb, var(--backdrop), white 65%) var(--horizon),
    color-mix(in srgb, var(--backdrop), white 48%)
  );
}

.drawing {
  flex: none;
  width: 4.5rem;
}

.lineup {
  position: absolute;
  display: flex;
  flex-direction: row-reverse;
  align-items: end;

  .drawing {
    width: 58%;
  }

  .drawing + .drawing {
    margin-right: -37%;
  }

  .drawing:nth-child(1) {
    margin-bottom: 2%;
  }

  .drawing:nth-child(2) {
    z-index: 1;
    margin-bottom: 1%;
  }

  .drawing:nth-child(3) {
    z-index: 2;
  }
}

.vehicle-picture {
  display: grid;
  place-items: end center;
  height: 10rem;
  padding: var(--space-sm);
  border-radius: var(--radius-base);

  .drawing {
    width: 19rem;
  }

  .number-plate {
    position: absolute;
    top: var(--space-md);
    left: var(--space-md);
  }
}

.number-plate {
  display: inline-flex;
  flex: none;
  gap: 5px;
  max-width: 100%;
  padding-right: 5px;
  overflow: hidden;
  border: 1px solid var(--artwork-ink);
  border-radius: var(--radius-badge);
  background: var(--artwork-white);
  color: var(--artwork-ink);
  font: 600 1.0625rem/1.375rem var(--font-condensed);
  white-space: nowrap;
  vertical-align: middle;

  &::before {
    content: 'D' / '';
    display: grid;
    flex: none;
    place-items: end center;
    width: var(--space-md);
    background: var(--artwork-plate-blue);
    color: var(--artwork-white);
    font:
      500 9px/14px Inter,
      sans-serif;
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: var(--radius-full);
  font-size: 0.75rem;
  font-weight: 600;
  text-transform: uppercase;
}
