.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-xs);
  padding-left: var(--space-sm);
  border-radius: var(--corner-control);
}

.words {
  flex: 1 1 10rem;
  padding: var(--space-sm) var(--space-sm) var(--space-sm) 0;
  overflow-wrap: anywhere;
}

.info {
  background: var(--action-tint);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--action-text) 20%, transparent);
}

.failure {
  background: var(--red-tint);
  color: var(--red-text);
}
