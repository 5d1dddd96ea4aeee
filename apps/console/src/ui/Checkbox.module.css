.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--touch);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin: 0;
  accent-color: var(--action-fill);
}

.checkbox span span {
  margin-left: var(--space-xxs);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-md);
  min-width: 0;
}

.row legend {
  padding: 0;
  font: 600 var(--type-caption);
}
