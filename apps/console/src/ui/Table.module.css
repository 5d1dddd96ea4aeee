.scroller {
  position: relative;
  margin: 0 calc(-1 * var(--space-xs)) calc(-1 * var(--space-xs));
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 9px var(--space-xs);
  text-align: start;
}

.table thead th {
  color: var(--text-secondary);
  font: 600 var(--type-badge);
  white-space: nowrap;
}

.table thead button {
  --icon-size: 1.1em;
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: var(--touch);
  margin: -9px 0;
  outline-offset: -2px;
}

.table thead th[aria-sort] {
  color: var(--text);
}

.table thead th:not([aria-sort], :hover, :focus-within) button span {
  visibility: hidden;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--hairline);
  break-inside: avoid;
}

.table td {
  font-size: 0.875rem;
}

.table tbody th {
  min-width: 9rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.table tbody th a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.table tbody tr:has(th a):hover {
  background: color-mix(in srgb, var(--well) 55%, transparent);
}

.table [data-kind] {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

.more {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  padding: var(--space-xs);
  border-top: 1px solid var(--hairline);
}

/* On a phone each row is a small card, and only the headings that sort stay at the top. */
@media screen and (max-width: 40em) {
  .table,
  .table :is(thead, tbody) {
    display: block;
  }

  .table thead tr {
    display: flex;
    flex-wrap: wrap;
  }

  .table thead th {
    min-width: max-content;
  }

  .table thead th:not(:has(button)) {
    position: absolute;
    max-width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .table tbody tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    padding: var(--space-xs) 0;
  }

  .table tbody :is(th, td) {
    padding-block: var(--space-xxs);
    text-align: start;
    white-space: normal;
    overflow-wrap: anywhere;
  }

  .table tbody :is(th, [data-kind='actions']) {
    grid-column: 1 / -1;
  }

  .table td[data-kind='actions'] {
    padding: 0;
    text-align: end;
  }

  .table td:not([data-kind='actions'])::before {
    content: attr(data-heading) / '';
    display: block;
    color: var(--text-secondary);
    font: 600 var(--type-badge);
  }
}

@media print {
  .scroller {
    margin: 0;
    overflow: visible;
  }

  .table :is(th, td) {
    padding-block: var(--space-xxs);
  }

  .table [data-kind='actions'] {
    display: none;
  }
}
