.kinds {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  align-items: start;
  gap: var(--space-md) var(--space-sm);
}

.kinds > div {
  display: grid;
  gap: 6px;
}

.kinds h3 {
  color: var(--text-secondary);
  font: 600 var(--type-badge);
}

.kinds button {
  display: grid;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--corner-control);
  background: var(--well);
  text-align: start;
}

.kinds button:hover {
  background: var(--action-tint);
  color: var(--action-text);
}

.kinds strong {
  font-size: 0.875rem;
  font-weight: 600;
}
