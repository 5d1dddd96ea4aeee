.head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.head > :first-child {
  flex: 1 1 16rem;
  overflow-wrap: anywhere;
}

.head h1 {
  font: 800 var(--type-title);
  letter-spacing: -0.02em;
}

.head p {
  min-height: 1lh;
}
