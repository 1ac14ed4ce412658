import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../constants';
import { Text } from '../ui';

export function MenuSection({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={{ gap: space.sm, marginTop: space.sm }}>
      <Text role="heading" aria-level={2} variant="small" tone="quiet" strong>
        {title}
      </Text>
      {children}
    </View>
  );
}
