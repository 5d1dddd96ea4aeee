.picker {
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: var(--corner-control);
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 var(--space-sm);
  background: var(--well);
  font-weight: 600;
}

.list {
  height: min(18rem, 34dvh);
  padding: 0 var(--space-sm);
  overflow-y: auto;
}
