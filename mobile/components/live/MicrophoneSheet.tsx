import type { ReactElement } from 'react';
import { openMicrophoneSettings } from '../../platform/microphone';
import { checkMicrophone, dismissMicrophone } from '../../stores/actions';
import { useActivity } from '../../stores/activity';
import { Button, Card, IconDisc, Sheet, Text } from '../ui';

const problems = {
  denied: {
    title: 'Allow the microphone',
    advice: openMicrophoneSettings
      ? 'Calls need your microphone. Turn it on for Voice Match in Settings, then come back.'
      : 'Calls need your microphone. Allow it from the icon beside your browser’s address bar, then try again.',
  },
  missing: {
    title: 'No microphone found',
    advice: 'Connect one, or close the app that is using it, then try again.',
  },
  busy: {
    title: 'Your microphone is busy',
    advice: 'Close the app that is using it, then try again.',
  },
  insecure: {
    title: 'This address can’t use a microphone',
    advice: 'Browsers allow one only over HTTPS or on localhost. Open Voice Match there.',
  },
};

/** Appears over any screen from which a search or a call was stopped by the microphone. */
export function MicrophoneSheet(): ReactElement | null {
  const microphone = useActivity((state) => state.microphone);
  if (microphone === 'unknown' || microphone === 'granted') return null;
  const { title, advice } = problems[microphone];
  const settings = microphone === 'denied' && openMicrophoneSettings;
  return (
    <Sheet visible title={title} onClose={dismissMicrophone}>
      <Card style={{ alignItems: 'center' }}>
        <IconDisc name="mic-off" size={56} tone="accent" />
        <Text center>{advice}</Text>
      </Card>
      {settings && <Button label="Open settings" onPress={settings} />}
      {microphone !== 'insecure' && (
        <Button
          label="Try again"
          variant={settings ? 'quiet' : 'primary'}
          onPress={checkMicrophone}
        />
      )}
    </Sheet>
  );
}
