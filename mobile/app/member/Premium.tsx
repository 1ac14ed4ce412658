import { FREE_GENDER_SEARCHES } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { PlanActions } from '../../components/PlanActions';
import { Card, IconDisc, Notice, Screen, Text } from '../../components/ui';
import { space } from '../../constants';

const benefits = [
  {
    icon: 'infinite',
    title: 'Unlimited gender filter',
    text: `Free members get ${FREE_GENDER_SEARCHES} gender searches a day.`,
  },
  { icon: 'eye-off', title: 'No ads', text: 'The banner under the tabs goes away.' },
] as const;

export function Premium(): ReactElement {
  const { genderSearchesLeft } = useMe();
  return (
    <Screen footer={<PlanActions />}>
      {genderSearchesLeft === 0 && (
        <Notice
          tone="accent"
          message="You’ve used today’s gender searches. They come back at midnight, and searching for anyone is always free."
        />
      )}
      <View style={styles.hero}>
        <IconDisc name="star" size={88} tone="accent" />
        <Text variant="title" center>
          Talk without limits
        </Text>
      </View>
      {benefits.map(({ icon, title, text }) => (
        <Card key={title} style={styles.benefit}>
          <IconDisc name={icon} size={40} />
          <View style={styles.words}>
            <Text strong>{title}</Text>
            <Text variant="small" tone="quiet">
              {text}
            </Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
