import type { ReactElement } from 'react';
import { Navigation, Stack, stackOptions } from '../navigation';
import { SignIn } from './SignIn';
import { Welcome } from './Welcome';

export function SignedOutNavigator(): ReactElement {
  return (
    <Navigation>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Welcome" component={Welcome} options={{ headerShown: false }} />
        <Stack.Screen name="SignIn" component={SignIn} options={{ title: 'Sign in' }} />
      </Stack.Navigator>
    </Navigation>
  );
}
