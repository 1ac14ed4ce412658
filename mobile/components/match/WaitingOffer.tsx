import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants';
import { useStartSearch } from '../../hooks/useStartSearch';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useFilters } from '../../stores/filters';
import { showToast } from '../../stores/toast';
import { SOMEONE_WAITING } from '../../stores/waiting';
import { Button, StripMessage } from '../ui';

/**
 * The words and the Start of a row that says that someone is waiting. The server doesn't say who,
 * so only a search for anyone is sure to find them.
 */
export function WaitingOffer({ minimised }: { minimised?: boolean }): ReactElement {
  const { start, starting, error } = useStartSearch({ forAnyone: true, minimised });
  const filtered = useFilters(({ typeMode, gender }) => typeMode !== 'any' || gender !== null);
  // The row arrives unasked, where the member may have been about to tap something else.
  const tapsBlocked = useTapGuard();
  useEffect(() => {
    if (error) showToast(error.message);
  }, [error]);

  return (
    <>
      <StripMessage
        icon="radio"
        tone="success"
        message={SOMEONE_WAITING}
        detail={filtered ? 'Starts without filters' : undefined}
      />
      <Button
        compact
        label="Start"
        aria-label="Start a search for anyone"
        loading={starting}
        disabled={tapsBlocked}
        onPress={start}
        style={styles.start}
      />
    </>
  );
}

const styles = StyleSheet.create({ start: { marginVertical: space.xs, marginLeft: space.sm } });
