import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS reports `inactive`, not `background`, while the app switcher shows the screen.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
