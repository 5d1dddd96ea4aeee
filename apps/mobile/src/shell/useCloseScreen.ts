import { router, useNavigation } from 'expo-router';

/** Closes this screen, also after a reload or a deep link. A second call does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
