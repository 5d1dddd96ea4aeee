.scroller {
  --names: clamp(9.5rem, 6rem + 8.8vw, 16rem);
  min-height: 0;
  overflow: auto;
  border: 1px solid var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
  overflow-anchor: none;
  scroll-padding: 3.25rem 0 0 var(--names);
  scrollbar-width: thin;
}

.board {
  width: 100%;
  min-width: calc(var(--names) + var(--columns));
  border-spacing: 0;
  table-layout: fixed;
}

.board :where(th, td) {
  padding: 1px;
  text-align: start;
}

.board tbody tr {
  height: var(--row);
}

.board thead :is(th, td) {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--card);
  box-shadow: 0 1px var(--hairline);
}

.board th:first-child {
  position: sticky;
  left: 0;
  width: var(--names);
  padding-left: var(--space-sm);
  background: var(--card);
}

.board thead th:first-child {
  z-index: 2;
}

.board thead button {
  display: flex;
  align-items: flex-end;
  width: 100%;
  height: 3.125rem;
  padding: 0 0 5px 3px;
  outline-offset: -2px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 0.875rem;
  text-align: start;
}

.board thead span {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.board thead button:hover,
.board [aria-sort] button {
  color: var(--action-text);
}

.board thead th[aria-sort] {
  box-shadow: 0 2px var(--action-text);
}

.board tbody tr:hover > *,
.board .group > :is(th, td) {
  background: var(--well);
}

.group {
  font: var(--type-caption);
  white-space: nowrap;
}

.group th {
  overflow: hidden;
  text-overflow: ellipsis;
}

.group span {
  position: sticky;
  left: var(--names);
  padding-left: 4px;
  color: var(--text-secondary);
}

@media print {
  .board {
    display: none;
  }

  .scroller {
    padding: var(--space-md);
  }

  .scroller::after {
    content: 'To print the board, choose Commander’s brief.';
  }
}
