html {
  -webkit-font-smoothing: antialiased;
  scrollbar-color: var(--scrollbar) transparent;
}

* {
  scrollbar-width: thin;
  text-rendering: geometricPrecision;
}

/* No specificity, so that a component's own outline styles win. */
:where(:focus-visible) {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

input[type='search']::-webkit-search-cancel-button {
  display: none;
}

body #root {
  height: calc(100% - var(--keyboard, 0px));
}

.overlay {
  position: fixed;
  inset: 0 0 var(--keyboard, 0px);
}
