import { Linking } from 'react-native';

const OWN_SCHEME = /^rotorbook:\/*/;

/** Hears the link that opened the app, and each later one, as a path. Returns the way to stop. */
export function onIncomingLink(listener: (href: string) => void): () => void {
  const hear = (url: string | null) => {
    if (url && OWN_SCHEME.test(url)) listener(url.replace(OWN_SCHEME, '/'));
  };
  void Promise.resolve(Linking.getInitialURL()).then(hear);
  const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
  return () => subscription.remove();
}
