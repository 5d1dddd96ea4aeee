.dialog {
  --inset: clamp(var(--space-md), 4vw, var(--space-xl));

  width: min(var(--width, 30rem), 100vw - 2 * var(--space-xs));
  max-width: none;
  padding: var(--inset) var(--inset) 0;
  scroll-padding-bottom: 6rem;
  border: 1px solid var(--hairline);
  border-radius: var(--corner-hero);
  background: var(--card);
  color: var(--text);
  box-shadow: var(--shadow-sheet);
  font: var(--type-body);
  overflow-wrap: anywhere;
  animation: rise 160ms ease-out;
}

.dialog[data-wide] {
  --width: 51rem;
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

.foot {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: var(--space-sm);
  margin: calc(-1 * var(--space-xxs)) -4px 0;
  padding: var(--space-sm) 4px var(--inset);
  background: var(--card);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-xs);
}

@keyframes rise {
  from {
    translate: 0 12px;
  }
}
