import { AppState } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../types';

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener): Unsubscribe {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
