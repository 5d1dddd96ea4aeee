.counts {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xxs) clamp(0px, 4vw - 2rem, var(--space-lg));
  margin: 0 calc(-1 * var(--space-sm));
}

.count {
  display: grid;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--corner-control);
  text-align: start;
}

button.count:hover {
  box-shadow: inset 0 0 0 1px var(--on-hero-well);
}

button.count[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--tone-on-hero);
}

.count strong {
  font: 800 var(--type-figure);
  letter-spacing: -0.02em;
}

.label {
  --icon-size: 1.05em;
  display: flex;
  align-items: center;
  gap: var(--space-xxs);
  color: var(--tone-on-hero);
  font-weight: 600;
}

@media print {
  .label {
    color: var(--tone);
  }
}
