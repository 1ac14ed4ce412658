import type { Card } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useUnfriend } from '../../api/friends';
import { ConfirmSheet } from '../ui';

interface Props {
  friend: Card;
  visible: boolean;
  onClose: () => void;
}

export function UnfriendSheet({ friend, ...sheet }: Props): ReactElement {
  const unfriend = useUnfriend();
  return (
    <ConfirmSheet
      title={`Unfriend ${friend.nickname}?`}
      message="You won’t be able to message each other, or call from a chat."
      confirmLabel="Unfriend"
      danger
      loading={unfriend.isPending}
      error={unfriend.error}
      onConfirm={() => unfriend.mutate(friend.id, { onSuccess: sheet.onClose })}
      {...sheet}
    />
  );
}
