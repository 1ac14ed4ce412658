import { useNavigation } from '@react-navigation/native';
import type { Filters } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { space } from '../../constants';
import { useStartSearch, type StartObstacle } from '../../hooks/useStartSearch';
import { useTapGuard } from '../../hooks/useTapGuard';
import { dismissLastCall } from '../../stores/actions';
import { describeFilters } from '../../utils/describeFilters';
import { Button, ErrorNotice, Text } from '../ui';

const obstacles: Record<StartObstacle, string> = {
  offline: 'You can match again once you’re back online.',
  elsewhere: 'You’re searching or calling on another device.',
  no_types: 'Choose at least one type to match again.',
};

function describeCost({ gender }: Filters, genderSearchesLeft: number | null): string | null {
  if (gender === null || genderSearchesLeft === null) return null;
  if (genderSearchesLeft === 0) return 'No gender searches left today';
  if (genderSearchesLeft === 1) return 'Uses your last gender search today';
  return `Uses 1 of your ${genderSearchesLeft} gender searches`;
}

/** The summary's main button, under the filters that it will use or the reason why it can't. */
export function MatchAgain(): ReactElement {
  const { navigate } = useNavigation();
  const { filters, start, starting, obstacle, error } = useStartSearch();
  const cost = describeCost(filters, useMe().genderSearchesLeft);
  const tapsBlocked = useTapGuard();

  function changeFilters(): void {
    navigate('Tabs', { screen: 'Match' }, { pop: true });
    dismissLastCall();
  }

  return (
    <>
      <ErrorNotice error={error} />
      <View style={styles.row}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="small" tone={obstacle ? 'accent' : 'quiet'}>
            {obstacle ? obstacles[obstacle] : `Next search: ${describeFilters(filters)}`}
          </Text>
          {cost && !obstacle && (
            <Text variant="caption" tone="accent">
              {cost}
            </Text>
          )}
        </View>
        <Button
          compact
          variant="quiet"
          label="Change"
          aria-label="Change filters"
          disabled={tapsBlocked}
          onPress={changeFilters}
        />
      </View>
      <Button
        label="Match again"
        icon="mic"
        loading={starting}
        disabled={obstacle !== null || tapsBlocked}
        onPress={start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The button's own padding spaces the row, which saves height on small phones.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginTop: -space.sm },
  words: { flex: 1 },
});
