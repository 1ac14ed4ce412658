import type { ReactElement } from 'react';
import { useAccountNotices } from '../../api/accountNotices';
import { Navigation, Stack, stackOptions } from '../../components/Navigation';
import { Recover } from './Recover';
import { SignIn } from './SignIn';
import { Welcome } from './Welcome';

export function SignedOutNavigator(): ReactElement {
  const deleting = useAccountNotices((notices) => notices.deleting);
  return (
    // Starts over when a deletion is asked for, or called off.
    <Navigation key={String(deleting)}>
      <Stack.Navigator
        initialRouteName={deleting ? 'SignIn' : 'Welcome'}
        screenOptions={stackOptions}
      >
        <Stack.Screen name="Welcome" component={Welcome} options={{ headerShown: false }} />
        <Stack.Screen name="SignIn" component={SignIn} options={{ title: 'Sign in' }} />
        <Stack.Screen name="Recover" component={Recover} options={{ title: 'Forgot password' }} />
      </Stack.Navigator>
    </Navigation>
  );
}
