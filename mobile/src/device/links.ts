import { Linking } from 'react-native';
import { logError } from './log';

// The phone gives the link that started the app each time that it is asked, so it is asked once.
let hasAskedForFirstLink = false;

export function watchLinks(listener: (url: string) => void): () => void {
  if (!hasAskedForFirstLink) Linking.getInitialURL().then((url) => url && listener(url), logError);
  hasAskedForFirstLink = true;
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
