import { AppState } from 'react-native';

/** iOS's `inactive`, as under a permission prompt or the control centre, is not away. */
export function isAway(): boolean {
  return AppState.currentState === 'background';
}
