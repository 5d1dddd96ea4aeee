.group h3 {
  padding-bottom: var(--space-xs);
  color: var(--text-secondary);
  font: 600 var(--type-badge);
}

.group li {
  display: grid;
  gap: 2px;
  padding: 10px 0;
  border-top: 1px solid var(--hairline);
  overflow-wrap: anywhere;
  break-inside: avoid;
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs);
  font-weight: 600;
}

.foot {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.foot button {
  margin: 0 calc(-1 * var(--space-sm)) -10px 0;
}
