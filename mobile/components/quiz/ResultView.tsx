import { AXES, PERSONALITIES, type QuizResult } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { useTypeColors } from '../../hooks/useTypeColors';
import { Card, Text } from '../ui';
import { AxisBar } from './AxisBar';

interface Props {
  result: QuizResult;
  /** The line above the four letters. */
  caption?: string;
}

export function ResultView({
  result: { type, scores },
  caption = 'Your type',
}: Props): ReactElement {
  const { ink, ground } = useTypeColors(type);
  const { title, description } = PERSONALITIES[type];
  return (
    <>
      <View style={[styles.hero, { backgroundColor: ground }]}>
        <Text variant="small" strong center style={{ color: ink }}>
          {caption}
        </Text>
        <Text role="heading" variant="display" style={[styles.letters, { color: ink }]}>
          {type}
        </Text>
        <Text variant="heading" center>
          {title}
        </Text>
        <Text center style={styles.description}>
          {description}
        </Text>
      </View>
      <Card style={styles.axes}>
        {AXES.map((axis) => (
          <AxisBar key={axis} axis={axis} score={scores[axis]} color={ink} />
        ))}
      </Card>
      <Text variant="small" tone="quiet" center>
        This is a way to start conversations, not a psychological test. Retake it any time from your
        profile.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xl,
    borderRadius: radius.sheet,
  },
  // The padding balances the space after the last letter.
  letters: { letterSpacing: 6, paddingLeft: 6 },
  description: { marginTop: space.sm },
  axes: { gap: space.lg },
});
