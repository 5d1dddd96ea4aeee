.chart {
  font: var(--type-caption);
  break-inside: avoid;
}

.plot {
  height: 16rem;
}

.plot :focus:not(:focus-visible) {
  outline: 0;
}

.waiting {
  height: 100%;
  border-radius: var(--corner-control);
  background: var(--well);
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: var(--space-xs);
}

.legend span {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: var(--space-xxs) var(--space-xs);
  border-radius: var(--corner-badge);
  background: var(--well);
  color: var(--text-secondary);
  font: 600 var(--type-badge);
}

.legend i {
  border: 4px solid;
  border-radius: 50%;
}

.legend i[data-line] {
  width: 16px;
  border-width: 2px 0 0;
  border-radius: 0;
}

.legend i[data-line='dashed'] {
  border-style: dashed;
}
