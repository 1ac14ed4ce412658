import type { Card } from '@voicematch/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRelation } from '../../api/friends';
import { space } from '../../constants';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { channelOf, useActivity } from '../../stores/activity';
import { leaveAndBlock } from '../safety/leaveAndBlock';
import { openMemberSheet } from '../safety/MemberSheets';
import { Icon, Screen, Text, Touchable, type IconName } from '../ui';

interface Partner {
  partner: Card;
  callId?: string;
}

interface Props {
  status: string;
  /** Under the status: a timer or a countdown. */
  clock: ReactNode;
  /** Adds the buttons that report and block this partner. */
  subject?: Partner;
  /** Disables those buttons. */
  tapsBlocked?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

interface CornerProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function Corner({ icon, label, ...rest }: CornerProps): ReactElement {
  return (
    <Touchable style={styles.corner} {...rest}>
      <Icon name={icon} tone="quiet" />
      <Text variant="caption" tone="quiet" center maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One tap leaves a stranger. With a friend it asks first, because the friendship ends for good. */
function BlockCorner({
  subject,
  disabled,
}: {
  subject: Partner;
  disabled?: boolean;
}): ReactElement {
  const friendsCall = useActivity(({ activity }) => channelOf(activity)?.origin === 'friend');
  const relation = useRelation(subject.partner.id, !friendsCall).data;
  const asksFirst = friendsCall || relation?.state === 'friends';
  return (
    <Corner
      icon="ban"
      label="Leave and block"
      disabled={disabled}
      onPress={() =>
        asksFirst ? openMemberSheet('block', subject) : leaveAndBlock(subject.partner)
      }
    />
  );
}

/** What searching, preview and call have in common. */
export function LiveFrame({
  status,
  clock,
  subject,
  tapsBlocked,
  footer,
  children,
}: Props): ReactElement {
  const gap = useIsShortScreen() ? space.sm : space.xl;
  const header = (
    <View style={styles.header}>
      {subject && (
        <Corner
          icon="flag-outline"
          label="Report"
          disabled={tapsBlocked}
          onPress={() => openMemberSheet('report', subject)}
        />
      )}
      <View style={styles.status}>
        <Text role="status" aria-live="polite" variant="subtitle" center>
          {status}
        </Text>
        {clock}
      </View>
      {subject && <BlockCorner subject={subject} disabled={tapsBlocked} />}
    </View>
  );
  return (
    <Screen
      header={header}
      footer={footer}
      contentStyle={[styles.content, { gap, paddingVertical: gap }]}
    >
      {children}
    </Screen>
  );
}

export function ClockText({ children }: { children: string }): ReactElement {
  return (
    <Text role="timer" tone="quiet" center style={styles.digits}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: space.xs, marginHorizontal: -space.sm },
  status: { flex: 1 },
  corner: { width: 68, alignItems: 'center', gap: 2 },
  content: { alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
