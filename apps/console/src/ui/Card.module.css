.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  min-width: 0;
  padding: var(--space-md);
  border: 1px solid var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
}

.head,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs);
  max-width: 100%;
}

.head h2 {
  font: 700 var(--type-heading);
  overflow-wrap: anywhere;
}

@media print {
  .card {
    display: block;
    padding: 0;
    border: 0;
    box-shadow: none;
  }
}
