@import '@fontsource-variable/inter';

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: var(--type-body);
  -webkit-font-smoothing: antialiased;
  print-color-adjust: exact;
}

:where(h1, h2, h3, p, ul, dl, dd, figure, fieldset) {
  margin: 0;
  padding: 0;
  border: 0;
}

ul {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

:focus-visible {
  outline: 2px solid var(--action-text);
  outline-offset: 2px;
}

[data-tone='green'] {
  --tone: var(--green-text);
  --tone-tint: var(--green-tint);
  --tone-fill: var(--green-fill);
  --tone-on-hero: var(--green-on-hero);
}

[data-tone='amber'] {
  --tone: var(--amber-text);
  --tone-tint: var(--amber-tint);
  --tone-fill: var(--amber-fill);
  --tone-on-hero: var(--amber-on-hero);
}

[data-tone='red'] {
  --tone: var(--red-text);
  --tone-tint: var(--red-tint);
  --tone-fill: var(--red-fill);
  --tone-on-hero: var(--red-on-hero);
}

[data-tone='grey'],
[data-tone='unconfirmed'] {
  --tone: var(--grey-text);
  --tone-tint: var(--grey-tint);
  --tone-fill: var(--grey-fill);
  --tone-on-hero: var(--on-hero-secondary);
}

[data-tone='behind'] {
  --tone: var(--text);
  --tone-tint: var(--well);
}

.caption {
  color: var(--text-secondary);
  font: var(--type-caption);
}

.unbroken {
  white-space: nowrap;
}

.two-lines {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media print {
  @page {
    margin: 14mm;
  }

  html {
    font-size: 75%;
  }

  body {
    background: none;
  }

  .screen-only {
    display: none !important;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
