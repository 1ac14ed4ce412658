import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './ui';

/** A small name over a value that can be copied. */
export function LabelledValue({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="small" tone="quiet">
        {name}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
