.box {
  display: flex;
  flex: 1 1 12rem;
  align-items: center;
  gap: var(--space-xs);
  min-width: 0;
  padding: 0 var(--space-sm);
  border: 1px solid var(--outline);
  border-radius: var(--corner-control);
  color: var(--text-secondary);
}

.box:focus-within {
  outline: 2px solid var(--action-text);
  outline-offset: -1px;
}

.box input {
  width: 100%;
  min-height: calc(var(--touch) - 2px);
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
}
