.skeleton {
  padding: var(--space-xs) var(--space-md);
  border: 1px solid var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
}

.row {
  display: grid;
  grid-template-columns: 2fr 1fr 4fr;
  gap: var(--space-xl);
  padding: var(--space-lg) 0;
  animation: pulse 900ms ease-in-out infinite alternate;
}

.row span {
  height: 18px;
  border-radius: var(--corner-badge);
  background: var(--hairline);
}

.slow {
  padding-bottom: var(--space-md);
  text-align: center;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
