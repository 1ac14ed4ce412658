import type { ReactElement } from 'react';
import { useConnection } from '../../api/connection';
import { useAnswerRequest, useAskToBeFriends, useRelation } from '../../api/friends';
import { Button, ErrorNotice, Notice } from '../ui';

interface Props {
  userId: string;
  compact?: boolean;
}

/** The next step towards a friendship, or where it stands. */
export function FriendButton({ userId, compact }: Props): ReactElement | null {
  const relation = useRelation(userId).data;
  const online = useConnection((connection) => connection.online);
  const ask = useAskToBeFriends();
  const answer = useAnswerRequest();
  if (relation?.state === 'none') return null;
  if (relation?.state === 'friends') return <Notice tone="success" message="You’re friends" />;
  if (relation?.state === 'asked') return <Notice tone="success" message="Friend request sent" />;

  const id = relation?.state === 'asked_me' && relation.requestId;
  return (
    <>
      <ErrorNotice error={ask.error ?? answer.error} />
      <Button
        label={id ? 'Accept friend request' : 'Send friend request'}
        icon="person-add-outline"
        variant="secondary"
        compact={compact}
        disabled={!online}
        loading={ask.isPending || answer.isPending}
        onPress={() => (id ? answer.mutate({ id, answer: 'accept' }) : ask.mutate(userId))}
      />
    </>
  );
}
