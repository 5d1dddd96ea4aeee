.dialog {
  width: min(30rem, 100vw - 2 * var(--space-md));
  padding: var(--space-xl);
  border: 1px solid var(--hairline);
  border-radius: var(--corner-hero);
  background: var(--card);
  color: var(--text);
  box-shadow: var(--shadow-sheet);
  font: var(--type-body);
  overflow-wrap: anywhere;
  animation: rise 160ms ease-out;
}

.dialog::backdrop {
  background: var(--scrim);
}

.dialog form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
}

.dialog h2 {
  font: 700 var(--type-number);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-xs);
  margin-top: var(--space-xs);
}

@keyframes rise {
  from {
    translate: 0 12px;
  }
}
