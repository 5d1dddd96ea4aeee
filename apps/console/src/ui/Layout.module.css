.stack,
.aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-md);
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
