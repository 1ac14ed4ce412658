import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const short = useIsShortScreen();
  const { successTint } = usePalette();
  return (
    <>
      {waiting && (
        <View style={[styles.waiting, { backgroundColor: successTint }]}>
          <WaitingOffer />
        </View>
      )}
      {ending && <Notice tone="accent" icon="search" message={ending} />}
      {!(short && (waiting || ending)) && <TypeCircle />}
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
