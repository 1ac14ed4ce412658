import type { FriendRequest } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../api/connection';
import { useAnswerRequest, useFriendRequests } from '../../api/friends';
import { space } from '../../constants';
import { NameLine } from '../NameLine';
import { openMemberSheet } from '../safety/MemberSheets';
import { Avatar, Button, Card, ErrorNotice, IconButton, Text } from '../ui';

function Request({ id, from }: FriendRequest): ReactElement {
  const { mutate, isPending, error } = useAnswerRequest();
  const disabled = !useConnection((connection) => connection.online) || isPending;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar nickname={from.nickname} url={from.avatarUrl} size={40} />
        <View style={styles.grow}>
          <NameLine card={from} />
          <Text variant="small" tone="quiet">
            wants to be friends
          </Text>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Block or report ${from.nickname}`}
          onPress={() => openMemberSheet('menu', { partner: from })}
        />
      </View>
      <ErrorNotice error={error} />
      <View style={styles.row}>
        <Button
          compact
          variant="secondary"
          label="Decline"
          aria-label={`Decline ${from.nickname}`}
          disabled={disabled}
          onPress={() => mutate({ id, answer: 'decline' })}
          style={styles.grow}
        />
        <Button
          compact
          label="Accept"
          aria-label={`Accept ${from.nickname}`}
          disabled={disabled}
          onPress={() => mutate({ id, answer: 'accept' })}
          style={styles.grow}
        />
      </View>
    </Card>
  );
}

export function Requests(): ReactElement {
  const { data, hasNextPage, fetchNextPage, isFetchingNextPage } = useFriendRequests();
  return (
    <View>
      {data?.pages.flatMap(({ items }) =>
        items.map((request) => <Request key={request.id} {...request} />),
      )}
      {hasNextPage && (
        <Button
          variant="quiet"
          label="More requests"
          loading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm, padding: space.md, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
});
