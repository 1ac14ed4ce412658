import type { ReactElement } from 'react';
import { useRecoveryOffer } from '../../api/recoveryOffer';
import { Questionnaire } from '../../components/quiz/Questionnaire';
import { ResultView } from '../../components/quiz/ResultView';
import { StepHeader } from '../../components/StepHeader';
import { Button, Screen } from '../../components/ui';
import { finishOnboarding, useOnboarding } from '../../stores/onboarding';

export function FirstQuiz(): ReactElement {
  return (
    <Questionnaire
      header={<StepHeader step={3} bar={false} />}
      onSend={() => useOnboarding.setState({ resultUnread: true })}
      onScored={(result) => useOnboarding.setState({ result })}
    />
  );
}

function goOnToRecoveryOffer(): void {
  useRecoveryOffer.setState({ due: true });
  finishOnboarding();
}

export function FirstResult(): ReactElement {
  const result = useOnboarding((onboarding) => onboarding.result);
  return (
    <Screen footer={<Button label="Continue" onPress={goOnToRecoveryOffer} />}>
      {result && <ResultView result={result} />}
    </Screen>
  );
}
