.pill {
  --icon-size: 1.25em;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xxs);
  padding: var(--space-xxs) var(--space-xs);
  border-radius: var(--corner-badge);
  background: var(--tone-tint);
  color: var(--tone);
  font: 700 var(--type-badge);
  vertical-align: middle;
  white-space: nowrap;
}
