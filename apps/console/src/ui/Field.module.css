.field {
  display: grid;
  gap: 6px;
}

.field label {
  font: 600 var(--type-caption);
}

.control {
  width: 100%;
  min-height: var(--touch);
  padding: 10px var(--space-sm);
  border: 1px solid var(--outline);
  border-radius: var(--corner-control);
  background: var(--card);
  outline-offset: -1px;
}

textarea.control {
  resize: vertical;
}

.control[aria-invalid='true'] {
  border-color: var(--red-text);
  outline-color: var(--red-text);
}

.error {
  color: var(--red-text);
  font: var(--type-caption);
}
