.placard {
  display: grid;
  justify-items: center;
  gap: var(--space-xxs);
  padding: calc(2 * var(--space-xxxl)) var(--space-md);
  border: 1px solid var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
  text-align: center;
}

section .placard {
  padding-block: var(--space-xl);
  border: 0;
}

.disc {
  --icon-size: 28px;
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  margin-bottom: var(--space-xs);
  border-radius: 50%;
  background: var(--action-tint);
  color: var(--action-text);
}

.placard > h2 {
  font: 700 var(--type-heading);
}

.placard > p {
  max-width: 26rem;
  color: var(--text-secondary);
  text-wrap: balance;
}

.action {
  margin-top: var(--space-sm);
  text-align: start;
}
