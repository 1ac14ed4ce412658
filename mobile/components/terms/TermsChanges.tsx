import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTermsChanges, type Terms } from '../../api/terms';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Card, QueryState, Text } from '../ui';

/** How these terms differ from the ones that the member last accepted. */
export function TermsChanges({ terms }: { terms: Terms }): ReactElement {
  return (
    <QueryState query={useTermsChanges(terms.version)}>
      {(changes) => (
        <Card>
          <Text role="heading" aria-level={2} strong>
            What changed
          </Text>
          {changes.length === 0 && (
            <Text variant="small">Only links or layout. The words are the same.</Text>
          )}
          {changes.map(({ section, removed, added }, index) => (
            <View key={index} style={styles.change}>
              <Text variant="small" tone="quiet" strong>
                {section}
              </Text>
              <Passage
                label={added.length > 0 ? 'Before' : 'Removed'}
                ground="dangerTint"
                sentences={removed}
              />
              <Passage
                label={removed.length > 0 ? 'Now' : 'Added'}
                ground="successTint"
                sentences={added}
              />
            </View>
          ))}
        </Card>
      )}
    </QueryState>
  );
}

interface PassageProps {
  label: string;
  ground: 'dangerTint' | 'successTint';
  sentences: string[];
}

function Passage({ label, ground, sentences }: PassageProps): ReactElement | null {
  const backgroundColor = usePalette()[ground];
  if (sentences.length === 0) return null;
  return (
    <Text variant="small" style={[styles.passage, { backgroundColor }]}>
      <Text variant="small" strong>{`${label}: `}</Text>
      {sentences.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  change: { gap: space.xs },
  passage: { padding: space.sm, borderRadius: radius.control, overflow: 'hidden' },
});
