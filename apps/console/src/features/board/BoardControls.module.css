/* One line that scrolls, since each line that it took would cost the board two rows. */
.controls {
  display: flex;
  flex: none;
  gap: 6px;
  overflow-x: auto;
  font-size: 0.875rem;
  scrollbar-width: thin;
}

.controls > label {
  flex: 1 0 10.5rem;
}

.controls > span {
  flex: none;
}

.controls select {
  outline-offset: -2px;
}
