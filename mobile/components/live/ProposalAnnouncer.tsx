import { isOwn, type Activity } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActivity } from '../../stores/activity';
import { Text } from '../ui';

function describeProposal(activity: Activity): string | null {
  if (!isOwn(activity) || activity.state !== 'previewing') return null;
  const { role, partner } = activity.proposal;
  if (role === 'caller') return null;
  if (role === 'callee') return `${partner.nickname} wants to talk. Accept or decline.`;
  return `Found ${partner.nickname}, ${[...(partner.type ?? '')].join(' ')}. Call or skip.`;
}

/** Tells a screen reader who has arrived. It stays mounted: a live region speaks only of changes. */
export function ProposalAnnouncer(): ReactElement {
  const arrival = useActivity(({ activity }) => describeProposal(activity));
  useAnnouncement(arrival);
  return (
    // Android would keep this clipped view's live region, and say everything twice.
    <View aria-live={Platform.OS === 'web' ? 'assertive' : undefined} style={styles.unseen}>
      {arrival ? <Text>{arrival}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
