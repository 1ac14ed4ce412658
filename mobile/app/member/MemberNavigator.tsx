import type { ReactElement } from 'react';
import { Navigation, Stack, stackOptions } from '../navigation';
import { EditProfile } from './EditProfile';
import { Live } from './live/Live';
import { Premium } from './Premium';
import { PastResults, Result, RetakeQuiz } from './Quiz';
import { RecentCalls } from './RecentCalls';
import { Tabs } from './Tabs';

export function MemberNavigator(): ReactElement {
  return (
    <Navigation>
      <Live>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />

          {/* Profile and quiz */}
          <Stack.Screen
            name="EditProfile"
            component={EditProfile}
            options={{ title: 'Edit profile' }}
          />
          <Stack.Screen name="RetakeQuiz" component={RetakeQuiz} options={{ title: 'Quiz' }} />
          <Stack.Screen name="QuizResult" component={Result} options={{ title: 'Result' }} />
          <Stack.Screen
            name="PastResults"
            component={PastResults}
            options={{ title: 'Your results' }}
          />

          {/* Calls */}
          <Stack.Screen
            name="RecentCalls"
            component={RecentCalls}
            options={{ title: 'Recent calls' }}
          />

          {/* Board, friends and chat */}

          {/* Safety and premium */}
          <Stack.Screen name="Premium" component={Premium} options={{ title: 'Premium' }} />

          {/* Account */}
        </Stack.Navigator>
      </Live>
    </Navigation>
  );
}
