import { useMutation } from '@tanstack/react-query';
import type { Outlook, TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOutlook } from '../../hooks/useOutlook';
import { usePalette } from '../../hooks/usePalette';
import { useSearchElapsed } from '../../hooks/useSearchElapsed';
import { useSearchPhase, type SearchPhase } from '../../hooks/useSearchPhase';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useTapGuard } from '../../hooks/useTapGuard';
import { cancelSearch, expandSearch, resumeSearch } from '../../stores/actions';
import { showToast } from '../../stores/toast';
import { hasFilter } from '../../utils/describeFilters';
import { Button, CallTheme, Icon, Strip, Text, Touchable, type IconName } from '../ui';

const looks: Record<SearchPhase, { label: string; icon?: IconName }> = {
  searching: { label: 'Searching' },
  offline: { label: 'Offline. Reconnecting…', icon: 'cloud-offline' },
  away: { label: 'Search paused', icon: 'pause' },
  unanswered: { label: 'Still there?', icon: 'pause' },
};

const wideningHints: Partial<Record<Outlook, string>> = {
  wider_filters: 'Widen to find someone now',
  others_filters: 'Wider filters may help',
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

/** Shows while others are searching whom filters keep away: the member's own, or theirs as well. */
function WideningHint({ ticket }: { ticket: TicketView }): ReactElement | null {
  const outlook = useOutlook(ticket)?.outlook;
  const hint = outlook && wideningHints[outlook];
  useAnnouncement(hint);
  return hint ? (
    <Text variant="caption" tone="accent">
      {hint}
    </Text>
  ) : null;
}

/** A search that the member has put away. It sits above every screen, and a tap opens it again. */
export function SearchBar({ ticket }: { ticket: TicketView }): ReactElement {
  useStayAwake();
  const phase = useSearchPhase(ticket);
  const { label, icon } = looks[phase];
  useAnnouncement(label);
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
          <View style={styles.shrink}>
            <View style={styles.line}>
              <Text aria-live="polite" variant="small" strong style={styles.shrink}>
                {label}
              </Text>
              {phase === 'searching' && <Elapsed />}
            </View>
            {phase === 'searching' && hasFilter(ticket) && <WideningHint ticket={ticket} />}
          </View>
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
  line: { flexDirection: 'row', gap: space.sm },
  shrink: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  resume: { marginVertical: space.xs },
});
