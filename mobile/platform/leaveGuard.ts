import { BackHandler } from 'react-native';

/** Keeps Android's Back from leaving the app, until the returned function is called. */
export function guardAgainstLeaving(onRefused: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onRefused();
    return true;
  });
  return () => subscription.remove();
}
