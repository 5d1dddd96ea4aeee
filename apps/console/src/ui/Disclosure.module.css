.disclosure summary {
  width: fit-content;
  padding: 11px 0;
  color: var(--action-text);
  font-weight: 600;
  cursor: pointer;
}
