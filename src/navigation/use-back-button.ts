import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Navigator } from './navigator';

/** Sends Android's back button to the navigator. With nowhere to go, the system leaves the app. */
export function useBackButton(navigator: Navigator) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', navigator.goBack);
    return () => subscription.remove();
  }, [navigator]);
}
