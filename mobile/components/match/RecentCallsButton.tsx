import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInbox } from '../../api/friends';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { IconButton } from '../ui';

/** Carries a dot while there are missed calls that the member hasn't seen. */
export function RecentCallsButton(): ReactElement {
  const { navigate } = useNavigation();
  const { danger } = usePalette();
  const missed = useInbox().data?.missedCalls ?? 0;
  return (
    <View>
      <IconButton
        icon="time-outline"
        label={missed > 0 ? `Recent calls, ${missed} missed` : 'Recent calls'}
        onPress={() => navigate('RecentCalls')}
      />
      {missed > 0 && <View style={[styles.dot, { backgroundColor: danger }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
