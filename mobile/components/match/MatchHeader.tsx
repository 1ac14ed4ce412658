import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../api/connection';
import { radius, space } from '../../constants';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePalette } from '../../hooks/usePalette';
import { useActivity } from '../../stores/activity';
import { selectEndingMessage } from '../../stores/searchEnding';
import { useWaiting } from '../../stores/waiting';
import { SearchEnded } from './SearchEnded';
import { TypeCircle } from './TypeCircle';
import { WaitingOffer } from './WaitingOffer';

/** The top of the Match tab: who is waiting or why the last search ended, and the member's type. */
export function MatchHeader(): ReactElement {
  const waiting = useWaiting((notice) => notice.waiting);
  const ending = useActivity(selectEndingMessage);
  const online = useConnection((connection) => connection.online);
  const { successTint, accentTint } = usePalette();
  // On a small phone, a row or the offline banner takes the room of the type's card.
  const crowded = useIsShortScreen() && (waiting || ending !== null || !online);
  return (
    <>
      {waiting && (
        <View style={[styles.row, { backgroundColor: successTint }]}>
          <WaitingOffer />
        </View>
      )}
      {ending && (
        <View style={[styles.row, { backgroundColor: accentTint }]}>
          <SearchEnded message={ending} />
        </View>
      )}
      {!crowded && <TypeCircle />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
