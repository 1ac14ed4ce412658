import type { ReactElement } from 'react';
import { useMe } from '../../api/me';
import { Navigation, Stack, stackOptions } from '../../components/Navigation';
import { useOnboarding } from '../../stores/onboarding';
import { TermsText } from '../account/TermsText';
import { AgeAndTerms } from './AgeAndTerms';
import { FirstQuiz, FirstResult } from './FirstQuiz';
import { ProfileSetup } from './ProfileSetup';

/** Only the step that is due exists, so no gesture or link can skip one. */
export function RegisteringNavigator(): ReactElement {
  const { user, profile } = useMe();
  const { photoUnsaved, result } = useOnboarding();

  function dueStep(): ReactElement {
    if (!user.registered) return <Stack.Screen name="AgeAndTerms" component={AgeAndTerms} />;
    if (!profile || photoUnsaved)
      return <Stack.Screen name="ProfileSetup" component={ProfileSetup} />;
    if (!result) return <Stack.Screen name="FirstQuiz" component={FirstQuiz} />;
    return <Stack.Screen name="FirstResult" component={FirstResult} />;
  }

  return (
    <Navigation>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Group screenOptions={{ headerShown: false }}>{dueStep()}</Stack.Group>
        {!user.registered && (
          <Stack.Screen
            name="TermsText"
            component={TermsText}
            options={{ title: 'Terms of use' }}
          />
        )}
      </Stack.Navigator>
    </Navigation>
  );
}
