import type { ReactElement } from 'react';
import { Cover } from '../../components/ui';
import { Navigation, Stack, stackOptions } from '../navigation';
import { EditProfile } from './EditProfile';
import { PastResults, Result, RetakeQuiz } from './Quiz';
import { Tabs } from './Tabs';

export function MemberNavigator(): ReactElement {
  return (
    <Navigation>
      <Cover by={null}>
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

          {/* Board, friends and chat */}

          {/* Safety and premium */}

          {/* Account */}
        </Stack.Navigator>
      </Cover>
    </Navigation>
  );
}
