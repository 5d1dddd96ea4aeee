.chip {
  --icon-size: 1em;
  position: relative;
  display: inline-flex;
  align-items: center;
  max-width: min(16rem, 100%);
}

.chip select {
  min-width: 0;
  min-height: var(--touch);
  padding: 0 2.4em 0 var(--space-md);
  border: 0;
  border-radius: var(--corner-pill);
  background: var(--well);
  box-shadow: inset 0 0 0 1px var(--hairline);
  font-weight: 600;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
  field-sizing: content;
}

.chip > span {
  position: absolute;
  right: 0.9em;
  pointer-events: none;
}

.chip[data-set='true'] {
  color: var(--action-text);
}

.chip[data-set='true'] select {
  background: var(--action-tint);
}

@media (max-width: 40em) {
  .chip select {
    padding-left: var(--space-sm);
    font-size: 0.8125rem;
  }
}
