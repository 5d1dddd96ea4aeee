.aviator,
.cell {
  display: grid;
  align-content: center;
  height: calc(var(--row) - 2px);
  font-size: 0.75rem;
  line-height: 0.875rem;
  white-space: nowrap;
}

:is(.aviator, .cell) :is(strong, small) {
  overflow: clip visible;
  min-width: 0;
  font-size: inherit;
  text-overflow: ellipsis;
}

.aviator {
  --icon-size: 1rem;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  column-gap: var(--space-xs);
  outline-offset: -2px;
}

.aviator > span {
  grid-row: span 2;
  color: var(--tone);
}

.aviator.aviator strong {
  font-size: 0.8125rem;
  font-weight: 600;
}

.aviator:hover strong {
  color: var(--action-text);
}

.aviator small {
  color: var(--text-secondary);
  font-weight: 400;
}

.cell {
  --icon-size: 0.75rem;
  padding: 0 0 0 4px;
  border-radius: 5px;
  background: var(--tone-tint);
  letter-spacing: -0.02em;
}

/* Most of a board is good, so that is drawn quietly and the rest stands out. */
.cell[data-tone='green'] {
  background: color-mix(in srgb, var(--tone-tint) 45%, transparent);
}

.cell strong {
  font-weight: 600;
}

.cell:is([data-tone='green'], [data-tone='unconfirmed']) strong {
  font-weight: 500;
}

.cell small {
  display: flex;
  align-items: center;
  gap: 2px;
  color: var(--tone);
}

.none.none {
  padding-left: 5px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}

/* The name takes both lines, since cutting it short would lose the surname. */
@media (max-width: 40em) {
  .aviator.aviator strong {
    grid-row: span 2;
    max-height: 2lh;
    overflow: hidden;
    white-space: normal;
  }

  .aviator small {
    position: absolute;
    max-width: 1px;
    clip-path: inset(50%);
  }
}
