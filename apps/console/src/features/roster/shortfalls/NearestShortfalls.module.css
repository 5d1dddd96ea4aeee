.list {
  margin-bottom: calc(-1 * var(--space-xs));
}

.list a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 2px var(--space-xxs);
  min-height: var(--touch);
  padding: 10px 0;
  border-top: 1px solid var(--hairline);
  font-size: 0.875rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.list a > :last-child {
  grid-column: 1 / -1;
}

.list a:hover,
.all {
  color: var(--action-text);
}

.all {
  text-align: center;
}
