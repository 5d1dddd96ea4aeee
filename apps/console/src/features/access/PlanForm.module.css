.plans {
  display: grid;
  gap: var(--space-xs);
}

.plan {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--corner-control);
  font-weight: 700;
  cursor: pointer;
}

.plan:has(:checked) {
  border-color: var(--action-text);
  background: var(--action-tint);
  box-shadow: inset 0 0 0 1px var(--action-text);
}

.plan input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--action-text);
}

.plan small {
  margin-left: var(--space-xxs);
  color: var(--action-text);
  font: 700 var(--type-badge);
}

.plan > :last-child {
  margin-left: auto;
}

.plan strong {
  color: var(--text);
  font: 700 var(--type-heading);
}
