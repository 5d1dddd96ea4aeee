.meter {
  display: grid;
  gap: 3px;
  min-width: 5.5rem;
}

.track {
  position: relative;
  height: 8px;
  border-radius: var(--corner-pill);
  background: var(--hairline);
}

.fill {
  height: 100%;
  border-radius: inherit;
  background: var(--series-0);
}

.pace {
  position: absolute;
  top: -2px;
  width: 2px;
  height: 12px;
  margin-left: -1px;
  border-radius: 1px;
  background: var(--text);
}
