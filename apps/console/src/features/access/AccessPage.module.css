.doorway {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-md) var(--space-md) var(--space-xxxl);
  overflow-wrap: anywhere;
}

.doorway[data-patient='true'] {
  animation: appear 200ms 400ms backwards;
}

.doorway header,
.foot {
  display: grid;
  justify-items: center;
  gap: var(--space-xxs);
  color: var(--text-secondary);
  text-align: center;
  text-wrap: balance;
}

.doorway h1 {
  margin-top: var(--space-sm);
  color: var(--text);
  font: 800 var(--type-title);
  letter-spacing: -0.02em;
}

.doorway form {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: calc(-1 * var(--space-xs));
  font-variant-numeric: tabular-nums;
}

.legal {
  text-align: center;
}

.legal a {
  display: inline-block;
  padding: var(--space-sm);
  text-decoration: underline;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
