.bars {
  display: flex;
  align-items: flex-end;
  gap: 2px;
  min-width: 7rem;
  max-width: 14rem;
  height: 28px;
}

.bars span {
  flex: 1;
  min-height: 2px;
  border-radius: 2px;
  background: var(--series-0);
}

.bars [data-none='true'] {
  background: var(--hairline);
}
