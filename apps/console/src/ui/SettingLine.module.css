.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  padding-top: var(--space-sm);
  border-top: 1px solid var(--hairline);
}

.line > :first-child {
  flex: 1 1 14rem;
  overflow-wrap: anywhere;
}

.line h3 {
  font: 600 var(--type-body);
}

.line[data-compact] {
  row-gap: 0;
  padding-block: var(--space-xs);
}
