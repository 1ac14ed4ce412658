import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../api/connection';
import { radius, space } from '../../constants';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePalette } from '../../hooks/usePalette';
import { useActivity } from '../../stores/activity';
import { selectEndingMessage } from '../../stores/searchEnding';
import { useWaiting } from '../../stores/waiting';
import { Notice } from '../ui';
import { TypeCircle } from './TypeCircle';
import { WaitingOffer } from './WaitingOffer';

/** The top of the Match tab: who is waiting, why the last search ended, and the member's type. */
export function MatchHeader(): ReactElement {
  const waiting = useWaiting((notice) => notice.waiting);
  const ending = useActivity(selectEndingMessage);
  const online = useConnection((connection) => connection.online);
  // On a small phone, a notice or the offline banner takes the room of the type's card.
  const crowded = useIsShortScreen() && (waiting || ending !== null || !online);
  const { successTint } = usePalette();
  return (
    <>
      {waiting && (
        <View style={[styles.waiting, { backgroundColor: successTint }]}>
          <WaitingOffer />
        </View>
      )}
      {ending && <Notice tone="accent" icon="search" message={ending} />}
      {!crowded && <TypeCircle />}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
