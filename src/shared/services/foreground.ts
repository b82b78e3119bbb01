import { AppState } from 'react-native';

export function isAppInForeground(): boolean {
  return AppState.currentState === 'active';
}

/** Calls `listener` each time the app becomes active. Returns a function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}
