import { useMutation } from '@tanstack/react-query';
import type { TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useConnection } from '../../api/connection';
import { space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useSearchElapsed } from '../../hooks/useSearchElapsed';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useTapGuard } from '../../hooks/useTapGuard';
import { cancelSearch, expandSearch, resumeSearch } from '../../stores/actions';
import { showToast } from '../../stores/toast';
import { searchPhase, type SearchPhase } from '../../utils/searchPhase';
import { Button, CallTheme, Icon, Strip, Text, Touchable, type IconName } from '../ui';

const looks: Record<SearchPhase, { label: string; icon?: IconName }> = {
  searching: { label: 'Searching' },
  offline: { label: 'Offline. Reconnecting…', icon: 'cloud-offline' },
  away: { label: 'Search paused', icon: 'pause' },
  unanswered: { label: 'Still there?', icon: 'pause' },
};

function Spinner(): ReactElement {
  return <ActivityIndicator aria-hidden color={usePalette().accent} />;
}

function Elapsed(): ReactElement {
  return (
    <Text role="timer" variant="small" tone="quiet" style={styles.digits}>
      {useSearchElapsed()}
    </Text>
  );
}

/** A search that the member has put away. It sits above every screen, and a tap opens it again. */
export function SearchBar({ ticket }: { ticket: TicketView }): ReactElement {
  useStayAwake();
  const online = useConnection((connection) => connection.online);
  const phase = searchPhase(ticket, online);
  const { label, icon } = looks[phase];
  const tapsBlocked = useTapGuard();
  const resume = useMutation({
    mutationFn: resumeSearch,
    onError: (error) => showToast(error.message),
  });

  return (
    <CallTheme>
      <Strip ground="screen">
        <Touchable
          accessibilityHint="Opens the search"
          onPress={expandSearch}
          style={styles.status}
        >
          {icon ? <Icon name={icon} size={20} tone="accent" /> : <Spinner />}
          <Text aria-live="polite" variant="small" strong style={styles.label}>
            {label}
          </Text>
          {phase === 'searching' && <Elapsed />}
        </Touchable>
        {phase === 'unanswered' && (
          <Button
            compact
            label="I’m here"
            loading={resume.isPending}
            onPress={resume.mutate}
            style={styles.resume}
          />
        )}
        <Button
          compact
          variant="quiet"
          label="Cancel"
          aria-label="Cancel search"
          disabled={tapsBlocked}
          onPress={cancelSearch}
        />
      </Strip>
    </CallTheme>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  resume: { marginVertical: space.xs },
});
