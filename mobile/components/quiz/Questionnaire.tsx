import type { Statement } from '@voicematch/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStatements } from '../../api/quiz';
import { minTarget, space } from '../../constants';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useQuizSteps, type QuizCallbacks } from '../../hooks/useQuizSteps';
import { useQuiz } from '../../stores/quiz';
import {
  Button,
  ChoiceRow,
  ConfirmSheet,
  ErrorNotice,
  ProgressBar,
  QueryState,
  Screen,
  Text,
} from '../ui';

const scale = [
  { answer: 5, label: 'Strongly agree' },
  { answer: 4, label: 'Agree' },
  { answer: 3, label: 'In between' },
  { answer: 2, label: 'Disagree' },
  { answer: 1, label: 'Strongly disagree' },
];

interface Props extends QuizCallbacks {
  header?: ReactNode;
}

export function Questionnaire(props: Props): ReactElement {
  const query = useStatements();
  if (query.data) return <Pages statements={query.data} {...props} />;
  return (
    <Screen header={props.header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function Pages({
  statements,
  header,
  ...callbacks
}: Props & { statements: Statement[] }): ReactElement {
  const { answers, page } = useQuiz();
  const steps = useQuizSteps(statements.length, callbacks);
  const { sending } = steps;
  const [restarting, setRestarting] = useState(false);
  const short = useIsShortScreen();
  const statement = statements[page]?.text;
  const last = page === statements.length - 1;

  const footer = (
    <>
      <ErrorNotice error={steps.error} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Previous"
          disabled={page === 0 || sending}
          onPress={steps.goBack}
        />
        <Button
          variant={last ? 'primary' : 'secondary'}
          label={last ? 'See my type' : 'Next'}
          // Lighting up for the moment after each choice would be a flicker.
          disabled={answers[page] === undefined || steps.advancing}
          loading={sending}
          onPress={steps.advance}
          style={styles.grow}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={
        <View>
          {header}
          <ProgressBar label="Statements answered" value={answers.length} max={statements.length} />
        </View>
      }
      footer={footer}
      contentStyle={short && styles.tight}
    >
      <View style={styles.statement}>
        <View style={styles.position}>
          <Text variant="small" tone="primary" strong>{`${page + 1} of ${statements.length}`}</Text>
          {answers.length > 0 && (
            <Button
              compact
              variant="quiet"
              label="Start over"
              disabled={sending}
              onPress={() => setRestarting(true)}
            />
          )}
        </View>
        <Text role="heading" aria-live="polite" variant={short ? 'subtitle' : 'title'}>
          {statement}
        </Text>
      </View>
      <View role="radiogroup" aria-label={statement} style={{ gap: short ? 6 : space.sm }}>
        {scale.map(({ answer, label }) => (
          <ChoiceRow
            key={answer}
            label={label}
            selected={answers[page] === answer}
            disabled={sending}
            onPress={() => steps.choose(answer)}
          />
        ))}
      </View>
      <ConfirmSheet
        visible={restarting}
        title="Start over?"
        message="This clears the answers that you have given so far."
        confirmLabel="Clear answers"
        onConfirm={() => {
          setRestarting(false);
          steps.startOver();
        }}
        onClose={() => setRestarting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The answers stay under the thumb however long the statement is.
  statement: { flexGrow: 1, justifyContent: 'center' },
  position: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
  tight: { paddingTop: 0, paddingBottom: space.xs, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
});
