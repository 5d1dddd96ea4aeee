.stack,
.aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-md);
}

.window {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  max-height: max(32rem, 100dvh - var(--space-lg) - var(--space-sm));
  margin-bottom: calc(var(--space-sm) - var(--space-xxxl));
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  align-items: start;
  gap: var(--space-sm) var(--space-md);
}

.row,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
}

@media screen and (min-width: 78em) {
  .aside {
    grid-template-columns: minmax(0, 1fr) clamp(18rem, 28%, 24rem);
  }
}

@media print {
  .controls {
    display: none;
  }

  .stack,
  .aside {
    display: block;
  }

  :is(.stack, .aside) > * + * {
    margin-top: var(--space-md);
  }
}
