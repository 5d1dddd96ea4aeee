.hero {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) clamp(var(--space-lg), 3.4vw, var(--space-xxl));
  min-height: 104px;
  padding: var(--space-sm) 24px;
  overflow: hidden;
  border-radius: var(--corner-hero);
  background: var(--hero);
  color: var(--on-hero);
  box-shadow: var(--shadow-hero);
  isolation: isolate;
}

.hero :focus-visible {
  outline-color: var(--on-hero);
}

.disc {
  position: absolute;
  top: 50%;
  right: -48px;
  z-index: -1;
  width: 232px;
  opacity: 0.1;
  translate: 0 -48%;
}

.eyebrow {
  width: 100%;
  margin: var(--space-xxs) 0 calc(-1 * var(--space-xs));
}

.eyebrow span {
  display: inline-block;
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--corner-pill);
  background: var(--on-hero-well);
  font: 600 var(--type-badge);
}

.lead {
  position: relative;
}

.figure {
  display: grid;
  gap: 2px;
  color: var(--on-hero-secondary);
  font-weight: 600;
}

.figure:not(:last-child) {
  padding-right: var(--space-sm);
}

.figure:last-child {
  flex: 1 1 7rem;
}

.figure strong {
  color: var(--on-hero);
  font: 800 var(--type-figure);
  letter-spacing: -0.02em;
}

.figure small {
  font: var(--type-caption);
}

@media (min-width: 78em) {
  .lead {
    margin-right: var(--space-xl);
  }

  .lead::after {
    content: '';
    position: absolute;
    inset: var(--space-xs) -24px var(--space-xs) auto;
    border-right: 1px solid var(--on-hero-well);
  }
}

@media print {
  .hero {
    --on-hero: var(--text);
    --on-hero-secondary: var(--text-secondary);
    min-height: 0;
    padding-block: var(--space-xxs);
    border: 1px solid var(--outline);
    background: none;
    box-shadow: none;
  }

  .disc {
    display: none;
  }
}
