.icon {
  display: inline-flex;
  flex: none;
  width: var(--icon-size, 1.25em);
  height: var(--icon-size, 1.25em);
  fill: currentColor;
  stroke: currentColor;
}

.icon :global(.ionicon-fill-none) {
  fill: none;
}

.icon :global(.ionicon-stroke-width) {
  stroke-width: 32px;
}
