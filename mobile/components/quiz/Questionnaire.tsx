import type { QuizResult, Statement } from '@voicematch/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStatements, useSubmitQuiz } from '../../api/quiz';
import { space } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuiz } from '../../stores/quiz';
import { Button, ChoiceRow, ErrorNotice, ProgressBar, QueryState, Screen, Text } from '../ui';

const scale = [
  { answer: 5, label: 'Strongly agree' },
  { answer: 4, label: 'Agree' },
  { answer: 3, label: 'In between' },
  { answer: 2, label: 'Disagree' },
  { answer: 1, label: 'Strongly disagree' },
];

interface Props {
  header?: ReactNode;
  onScored: (result: QuizResult) => void;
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
  onScored,
}: Props & { statements: Statement[] }): ReactElement {
  const answers = useQuiz((quiz) => quiz.answers);
  const lastPage = statements.length - 1;
  const [page, setPage] = useState(Math.min(answers.length, lastPage));
  const short = useWindowDimensions().height < 700;
  const submit = useSubmitQuiz((result) => {
    onScored(result);
    useQuiz.setState({ answers: [] });
  });
  const statement = statements[page]?.text;
  useAnnouncement(statement);

  function choose(answer: number): void {
    useQuiz.setState({ answers: [...answers.slice(0, page), answer, ...answers.slice(page + 1)] });
  }

  const footer = (
    <>
      <ErrorNotice error={submit.error} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Previous"
          disabled={page === 0 || submit.isPending}
          onPress={() => setPage(page - 1)}
        />
        <Button
          label={page === lastPage ? 'See my type' : 'Continue'}
          disabled={answers[page] === undefined}
          loading={submit.isPending}
          onPress={() => (page === lastPage ? submit.mutate(answers) : setPage(page + 1))}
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
      <View aria-live="polite" style={styles.statement}>
        <Text variant="small" tone="primary" strong>{`${page + 1} of ${statements.length}`}</Text>
        <Text role="heading" variant={short ? 'subtitle' : 'title'}>
          {statement}
        </Text>
      </View>
      <View role="radiogroup" aria-label={statement} style={{ gap: short ? 6 : space.sm }}>
        {scale.map(({ answer, label }) => (
          <ChoiceRow
            key={answer}
            label={label}
            selected={answers[page] === answer}
            disabled={submit.isPending}
            onPress={() => choose(answer)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The answers stay under the thumb however long the statement is.
  statement: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  tight: { paddingVertical: space.sm, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
});
