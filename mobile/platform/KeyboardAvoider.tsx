import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks to end above the keyboard. It measures its own place, whatever header or banner is above. */
export function KeyboardAvoider(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
