.sidebar {
  background: var(--card);
  box-shadow: 0 0 0 1px var(--hairline);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs);
  font: 700 var(--type-heading);
}

.entry {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--touch);
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--corner-control);
  outline-offset: -2px;
  color: var(--text-secondary);
  font-weight: 600;
}

.entry:hover,
.entry[aria-current='true'] {
  background: var(--well);
  color: var(--text);
}

.entry[aria-current='page'] {
  background: var(--action-tint);
  color: var(--action-text);
}

.views,
.units {
  display: flex;
  gap: var(--space-xxs);
}

@media (max-width: 63.99em) {
  .inner {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-xxs) var(--space-xs);
    padding: var(--space-xs) var(--space-sm);
  }

  .views {
    flex-wrap: wrap;
    order: 2;
    width: 100%;
  }

  .units {
    flex: 1 1 0;
    overflow-x: auto;
  }

  .entry,
  .entry > :last-child {
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .entry > :last-child {
    display: block;
  }

  .units a {
    min-width: 5.5rem;
    max-width: max-content;
    flex: 1 1 0;
  }

  .units a > :first-child {
    display: none;
  }

  .units button {
    position: sticky;
    right: 0;
    background: var(--card);
  }

  .account {
    margin-left: auto;
  }
}

@media (max-width: 40em) {
  .views {
    gap: 0;
  }

  .views .entry {
    flex: 1 0 auto;
    justify-content: center;
    padding-inline: 6px;
    font-size: 0.875rem;
  }

  .views .entry > :first-child {
    display: none;
  }

  .units a {
    flex: 0 1 auto;
    min-width: 0;
    max-width: 100%;
  }

  .units {
    flex-basis: 100%;
    flex-wrap: wrap;
    order: 1;
  }
}

@media (min-width: 64em) {
  .inner {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    gap: var(--space-md);
    height: 100dvh;
    padding: var(--space-md) 14px;
    overflow-y: auto;
  }

  .views,
  .units {
    flex-direction: column;
  }

  .views + .units {
    padding-top: var(--space-md);
    border-top: 1px solid var(--hairline);
  }

  .account {
    margin-top: auto;
  }
}
