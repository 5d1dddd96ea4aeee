.bar {
  display: flex;
  gap: 2px;
  min-width: 9rem;
  height: 8px;
  margin: 6px 0 var(--space-xs);
  overflow: hidden;
  border-radius: var(--corner-pill);
}

.bar span {
  background: var(--tone-fill);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xxs);
  margin-bottom: var(--space-xxs);
}
