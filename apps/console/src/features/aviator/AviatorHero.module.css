.status {
  display: grid;
  gap: 2px;
  padding: var(--space-xs) var(--space-sm) var(--space-xs) 0;
  color: var(--on-hero-secondary);
  font: var(--type-caption);
}

.status strong {
  --icon-size: 0.9em;
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--tone-on-hero);
  font: 800 var(--type-figure);
  letter-spacing: -0.02em;
}

@media print {
  .status strong {
    color: var(--tone);
  }
}
