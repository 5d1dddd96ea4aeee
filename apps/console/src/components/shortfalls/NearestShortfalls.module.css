.list {
  margin-bottom: calc(-1 * var(--space-xs));
}

.list a {
  --icon-size: 1em;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--touch);
  padding: 10px 0;
  border-top: 1px solid var(--hairline);
  font-weight: 600;
}

.list a:hover,
.all {
  color: var(--action-text);
}

.list div {
  flex: 1;
  overflow-wrap: anywhere;
}

.all {
  justify-content: center;
}
