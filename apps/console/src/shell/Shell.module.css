.skip {
  position: fixed;
  top: var(--space-xs);
  left: var(--space-xs);
  z-index: 2;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--corner-control);
  background: var(--action-fill);
  color: var(--on-action);
  font-weight: 600;
}

.skip:not(:focus) {
  clip-path: inset(50%);
}

.content {
  outline: 0;
}

@media screen {
  .content {
    width: 100%;
    max-width: 96rem;
    margin-inline: auto;
    padding: var(--space-lg) clamp(var(--space-md), 2.2vw, var(--space-xl)) var(--space-xxxl);
  }
}

@media screen and (min-width: 64em) {
  .shell {
    display: grid;
    grid-template-columns: clamp(12.5rem, 15vw, 15rem) minmax(0, 1fr);
  }
}
