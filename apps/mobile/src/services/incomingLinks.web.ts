function currentHref(): string {
  const { pathname, search, hash } = window.location;
  // One leading slash only: the router would take two for another site.
  return pathname.replace(/^(\/app(?=\/|$))?\/*/, '/') + search + hash;
}

// Read before the router has replaced it with the address of the sign-in screen.
const openedAt = currentHref();

export function onIncomingLink(listener: (href: string) => void): () => void {
  const hear = () => listener(currentHref());
  listener(openedAt);
  window.addEventListener('hashchange', hear);
  return () => window.removeEventListener('hashchange', hear);
}
