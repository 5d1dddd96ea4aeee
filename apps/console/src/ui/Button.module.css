.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-width: var(--touch);
  min-height: var(--touch);
  padding: 0 var(--space-md);
  border: 1px solid transparent;
  border-radius: var(--corner-control);
  font-weight: 600;
  white-space: nowrap;
  transition: background-color 120ms;
}

.button:active {
  opacity: 0.8;
}

.primary {
  background: var(--action-fill);
  color: var(--on-action);
}

.primary:hover {
  background: color-mix(in srgb, var(--action-fill), black 12%);
}

.secondary {
  border-color: var(--outline);
  background: var(--card);
}

.secondary:hover {
  background: var(--well);
}

.quiet {
  padding: 0 var(--space-sm);
  color: var(--action-text);
}

.quiet:hover {
  background: var(--action-tint);
}

.danger {
  background: var(--red-tint);
  color: var(--red-text);
}

.danger:hover {
  border-color: currentColor;
}

.button:disabled {
  background: none;
  color: var(--text-secondary);
  cursor: default;
}

.spinner {
  width: 1.1em;
  height: 1.1em;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (max-width: 40em) {
  .button {
    gap: 6px;
    padding-inline: 10px;
    font-size: 0.8125rem;
  }
}
