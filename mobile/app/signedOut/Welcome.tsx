import type { ReactElement } from 'react';
import { SignOutNotice } from '../../components/account/SignOutNotice';
import { Button, Screen, Text } from '../../components/ui';
import { Slides, type Slide } from '../../components/welcome/Slides';
import type { ScreenProps } from '../../constants/routes';

const slides: Slide[] = [
  {
    icon: 'mic',
    title: 'Talk to someone who gets you',
    text: 'One tap starts a voice call with a new person. No camera, and no waiting for replies.',
  },
  {
    icon: 'sparkles',
    title: 'Find your type, then theirs',
    text: 'A short quiz gives you one of 16 types. Meet your own kind, or one you’re curious about.',
  },
  {
    icon: 'shield-checkmark',
    title: 'You choose every call',
    text: 'See who it is first, then call or skip. Nobody hears you until you both say yes.',
  },
];

export function Welcome({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen
      contentStyle={{ padding: 0 }}
      footer={
        <>
          <SignOutNotice />
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          <Text variant="small" tone="quiet" center>
            {'New here? This creates your account too.\nFor adults, 18 and over.'}
          </Text>
        </>
      }
    >
      <Slides slides={slides} />
    </Screen>
  );
}
