import { PERSONALITIES, type QuizResult } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuizResults } from '../../api/quiz';
import { Questionnaire } from '../../components/quiz/Questionnaire';
import { ResultView } from '../../components/quiz/ResultView';
import { Button, Icon, PagedList, Screen, Text, Touchable, TypeBadge } from '../../components/ui';
import { space } from '../../constants';
import type { ScreenProps } from '../../constants/routes';
import { formatDay } from '../../utils/calendar';

export function RetakeQuiz({ navigation }: ScreenProps<'RetakeQuiz'>): ReactElement {
  return <Questionnaire onScored={(result) => navigation.replace('QuizResult', { result })} />;
}

export function Result({ navigation, route }: ScreenProps<'QuizResult'>): ReactElement {
  const { result, caption } = route.params;
  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <ResultView result={result} caption={caption} />
    </Screen>
  );
}

export function PastResults({ navigation }: ScreenProps<'PastResults'>): ReactElement {
  const query = useQuizResults();
  function open(result: QuizResult): void {
    const newest = result.id === query.data?.pages[0]?.items[0]?.id;
    const caption = `${newest ? 'Your type' : 'Earlier result'} · ${formatDay(result.takenAt)}`;
    navigation.navigate('QuizResult', { result, caption });
  }

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        divided
        refreshable={false}
        empty={{
          icon: 'sparkles-outline',
          title: 'No results yet',
          message: 'Take the quiz, and your result will be kept here.',
        }}
        renderItem={(result) => (
          <Touchable style={styles.row} onPress={() => open(result)}>
            <View style={styles.words}>
              <Text strong>{PERSONALITIES[result.type].title}</Text>
              <Text variant="small" tone="quiet">
                {formatDay(result.takenAt)}
              </Text>
            </View>
            <TypeBadge type={result.type} />
            <Icon name="chevron-forward" size={18} tone="quiet" />
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1 },
});
