.segments {
  display: flex;
  flex-wrap: wrap;
  padding: var(--space-xxs);
  border-radius: calc(var(--touch) / 2);
  background: var(--well);
}

.segments label {
  position: relative;
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  min-height: calc(var(--touch) - 2 * var(--space-xxs));
  padding: 0 var(--space-sm);
  border-radius: var(--corner-pill);
  color: var(--text-secondary);
  font-weight: 600;
  white-space: nowrap;
}

.segments label:has(:checked) {
  background: var(--card);
  color: var(--text);
  box-shadow: 0 0 0 1px var(--hairline);
}

.segments input {
  position: absolute;
  inset: calc(-1 * var(--space-xxs)) 0;
  width: 100%;
  height: auto;
  margin: 0;
  border-radius: inherit;
  outline-offset: -3px;
  appearance: none;
  cursor: pointer;
}
