import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { Me } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MeContext, useMeQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { Navigation, Stack } from '../components/Navigation';
import { someMember } from './stubServer';

function Account({ me, children }: { me: Me; children: ReactElement }): ReactElement {
  return <MeContext value={useMeQuery().data ?? me}>{children}</MeContext>;
}

/** Renders one screen as a signed-in member sees it, with an empty cache. */
export async function renderScreen(ui: ReactElement, me: Me = someMember): Promise<void> {
  queryClient.clear();
  queryClient.setQueryData(queryKeys.me, me);
  await render(
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Account me={me}>
          <Navigation>
            <Stack.Navigator>
              <Stack.Screen name="Tabs">{() => ui}</Stack.Screen>
            </Stack.Navigator>
          </Navigation>
        </Account>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
}
