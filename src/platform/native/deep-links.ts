import { Linking } from 'react-native';
import type { DeepLinks } from '../deep-links';

export const deepLinks: DeepLinks = {
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    void Linking.getInitialURL().then((url) => {
      if (url) listener(url);
    });
    return () => subscription.remove();
  },
};
