import type { ReactElement } from 'react';
import { useAskToBeFriends } from '../../api/friends';
import { Button, ErrorNotice, Notice } from '../ui';

interface Props {
  userId: string;
  nickname: string;
  compact?: boolean;
}

export function FriendButton({ userId, nickname, compact }: Props): ReactElement {
  const ask = useAskToBeFriends();
  if (ask.isSuccess)
    return <Notice tone="success" message={`Friend request sent to ${nickname}`} />;
  if (ask.error?.code === 'duplicate') return <Notice message={ask.error.message} />;
  return (
    <>
      <ErrorNotice error={ask.error} />
      <Button
        label="Send friend request"
        icon="person-add-outline"
        variant="secondary"
        compact={compact}
        loading={ask.isPending}
        onPress={() => ask.mutate(userId)}
      />
    </>
  );
}
