.icon {
  position: relative;
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  font-family: Ionicons;
  font-weight: normal;
  line-height: 1;
  user-select: none;
}
