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

select.control {
  --arrow: transparent 50%, var(--text-secondary) 50%;

  padding-right: var(--space-xxl);
  background:
    linear-gradient(45deg, var(--arrow)) right 19px center / 5px 5px no-repeat,
    linear-gradient(315deg, var(--arrow)) right 14px center / 5px 5px no-repeat var(--card);
  appearance: none;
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
