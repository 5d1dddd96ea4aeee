/* Keyframes that are added later, as `StyleSheet` would on first use, restyle the whole page. */
@keyframes slide-in {
  from {
    transform: translateY(20px);
  }
}
