import { PERSONALITIES } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuizResults } from '../../api/quiz';
import { Questionnaire } from '../../components/quiz/Questionnaire';
import { ResultView } from '../../components/quiz/ResultView';
import { Button, Icon, PagedList, Screen, Text, Touchable, TypeBadge } from '../../components/ui';
import { space } from '../../constants';
import type { ScreenProps } from '../../constants/routes';

export function RetakeQuiz({ navigation }: ScreenProps<'RetakeQuiz'>): ReactElement {
  return <Questionnaire onScored={(result) => navigation.replace('QuizResult', { result })} />;
}

export function Result({ navigation, route }: ScreenProps<'QuizResult'>): ReactElement {
  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <ResultView result={route.params.result} />
    </Screen>
  );
}

export function PastResults({ navigation }: ScreenProps<'PastResults'>): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        query={useQuizResults()}
        divided
        refreshable={false}
        empty={{
          icon: 'sparkles-outline',
          title: 'No results yet',
          message: 'Take the quiz, and your result will be kept here.',
        }}
        renderItem={(result) => (
          <Touchable
            style={styles.row}
            onPress={() => navigation.navigate('QuizResult', { result })}
          >
            <View style={styles.words}>
              <Text strong>{PERSONALITIES[result.type].title}</Text>
              <Text variant="small" tone="quiet">
                {new Date(result.takenAt).toLocaleDateString(undefined, { dateStyle: 'long' })}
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
