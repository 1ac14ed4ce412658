import { useQuery, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useMe } from '../../api/me';
import { Button, Card, Checkbox, Notice, Screen, Text } from '../../components/ui';
import { pushService } from '../../platform/pushService';
import { turnOnNotifications, useNotificationChoices } from '../../stores/notifications';

const kinds = [
  { kind: 'messages', label: 'Messages from friends' },
  { kind: 'requests', label: 'Friend requests' },
  { kind: 'calls', label: 'Incoming calls' },
  { kind: 'reports', label: 'New reports' },
] as const;

export function Notifications(): ReactElement {
  const moderator = useMe().user.role === 'moderator';
  const { token, muted } = useNotificationChoices();
  // Asked again on each return to the app, because the system's settings can take it away.
  const permission = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushService.register(),
  });
  const turnOn = useMutation({
    mutationFn: turnOnNotifications,
    onSettled: () => permission.refetch(),
  });
  const refused = permission.data === null && (token !== null || turnOn.data === false);
  const on = token !== null && !refused;

  return (
    <Screen
      footer={
        !on && (
          <Button
            label="Turn on notifications"
            loading={turnOn.isPending}
            onPress={turnOn.mutate}
          />
        )
      }
    >
      {refused && (
        <Notice
          tone="accent"
          message="Permission was refused. Allow notifications for Voice Match in your device’s or browser’s settings."
        />
      )}
      <Card>
        {kinds
          .filter(({ kind }) => moderator || kind !== 'reports')
          .map(({ kind, label }) => (
            <Checkbox
              key={kind}
              label={label}
              disabled={!on}
              checked={on && !muted.includes(kind)}
              onChange={(wanted) =>
                useNotificationChoices.setState({
                  muted: wanted ? muted.filter((other) => other !== kind) : [...muted, kind],
                })
              }
            />
          ))}
      </Card>
      <Text variant="small" tone="quiet">
        Notifications arrive while Voice Match is running in the background. A closed app is not
        woken; you’ll see what you missed when you open it.
      </Text>
    </Screen>
  );
}
