import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { MicrophoneProblem } from '../../platform/mediaTypes';
import { openMicrophoneSettings } from '../../platform/microphone';
import { dismissMicrophone, retryMicrophone } from '../../stores/actions';
import { selectMicrophoneProblem, useActivity } from '../../stores/activity';
import { Button, Card, IconDisc, Notice, Sheet, Text } from '../ui';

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
  const microphone = useActivity(selectMicrophoneProblem);
  return microphone && <OpenSheet microphone={microphone} />;
}

function OpenSheet({ microphone }: { microphone: MicrophoneProblem }): ReactElement {
  const retry = useMutation({ mutationFn: retryMicrophone });
  const { title, advice } = problems[microphone];
  const settings = microphone === 'denied' && openMicrophoneSettings;
  return (
    <Sheet visible title={title} onClose={dismissMicrophone}>
      <Card style={{ alignItems: 'center' }}>
        <IconDisc name="mic-off" size={56} tone="accent" />
        <Text center>{advice}</Text>
      </Card>
      {retry.data === false && <Notice tone="danger" message="It still can’t be used." />}
      {settings && <Button label="Open settings" onPress={settings} />}
      {microphone !== 'insecure' && (
        <Button
          label="Try again"
          variant={settings ? 'quiet' : 'primary'}
          loading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
    </Sheet>
  );
}
