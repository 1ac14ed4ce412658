import type { ReactElement } from 'react';
import type { PushPermission } from '../../alerts/types';
import { useMe } from '../../api/me';
import { Card, Checkbox, Notice, QueryState, Screen, Text } from '../../components/ui';
import { usePushPermission } from '../../hooks/usePushPermission';
import { push } from '../../platform/push';
import { useAlertChoices, type AlertKind } from '../../stores/alertChoices';

const kinds: { kind: AlertKind; label: string }[] = [
  { kind: 'matches', label: 'Matches and searches' },
  { kind: 'messages', label: 'Messages' },
  { kind: 'requests', label: 'Friend requests' },
  { kind: 'rings', label: 'Incoming calls' },
  { kind: 'reports', label: 'New reports' },
];

function PermissionNotice({
  permission,
  ask,
}: {
  permission: PushPermission;
  ask: () => void;
}): ReactElement {
  const { openSettings } = push;
  switch (permission) {
    case 'granted':
      return <Notice tone="success" message="Notifications are on for this device." />;
    case 'unasked':
      return (
        <Notice
          icon="notifications-off"
          title="Notifications are off"
          message="Turn them on to know when a friend writes or calls, or someone wants to talk."
          action={{ label: 'Turn on notifications', onPress: ask }}
        />
      );
    case 'refused':
      return (
        <Notice
          tone="accent"
          title="Permission was refused"
          message={
            openSettings
              ? 'Allow notifications for Voice Match in your phone’s settings.'
              : 'Allow notifications for this site from the icon beside your browser’s address.'
          }
          action={openSettings ? { label: 'Open settings', onPress: openSettings } : undefined}
        />
      );
    case 'unsupported':
      return (
        <Notice
          tone="accent"
          message="This browser can’t show notifications. On an iPhone, add Voice Match to the Home Screen first."
        />
      );
  }
}

export function Notifications(): ReactElement {
  const choices = useAlertChoices();
  const moderator = useMe().user.role === 'moderator';
  const offered = kinds.filter(({ kind }) => moderator || kind !== 'reports');
  const { permission, ask } = usePushPermission();

  return (
    <Screen>
      <QueryState query={permission}>
        {(status) => (
          <>
            <PermissionNotice permission={status} ask={ask} />
            {status === 'granted' && (
              <Card role="group" aria-label="Notify me of">
                <Text strong>Notify me of</Text>
                {offered.map(({ kind, label }) => (
                  <Checkbox
                    key={kind}
                    label={label}
                    checked={choices[kind]}
                    onChange={(wanted) => useAlertChoices.setState({ [kind]: wanted })}
                  />
                ))}
              </Card>
            )}
            <Card>
              <Checkbox
                label="Tell me when someone is waiting to talk"
                checked={choices.waiting}
                onChange={(waiting) => useAlertChoices.setState({ waiting })}
              />
              <Text variant="small" tone="quiet">
                It shows on the Match tab, and interrupts you once in ten minutes at most.
              </Text>
            </Card>
            <Text variant="small" tone="quiet">
              Notifications arrive only while Voice Match is running. A closed app is not woken, and
              a phone pauses an app soon after you leave it. Messages and requests wait for you.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
