import type { ReactElement } from 'react';
import { Questionnaire } from '../../components/quiz/Questionnaire';
import { ResultView } from '../../components/quiz/ResultView';
import { StepHeader } from '../../components/StepHeader';
import { Button, Screen } from '../../components/ui';
import { useQuiz } from '../../stores/quiz';

export function FirstQuiz(): ReactElement {
  return (
    <Questionnaire
      header={<StepHeader step={3} bar={false} />}
      onScored={(firstResult) => useQuiz.setState({ firstResult })}
    />
  );
}

export function FirstResult(): ReactElement {
  const result = useQuiz((quiz) => quiz.firstResult);
  return (
    <Screen
      footer={
        <Button label="Start matching" onPress={() => useQuiz.setState({ firstResult: null })} />
      }
    >
      {result && <ResultView result={result} />}
    </Screen>
  );
}
