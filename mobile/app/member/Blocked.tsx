import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlocked, useUnblock, type BlockedMember } from '../../api/safety';
import { Avatar, Button, ConfirmSheet, PagedList, Screen, Text } from '../../components/ui';
import { space } from '../../constants';
import { showToast } from '../../stores/toast';

function UnblockSheet({
  member: { id, nickname },
  onClose,
}: {
  member: BlockedMember;
  onClose: () => void;
}): ReactElement {
  const unblock = useUnblock();
  function done(): void {
    showToast(`${nickname} is unblocked.`);
    onClose();
  }
  return (
    <ConfirmSheet
      visible
      title={`Unblock ${nickname}?`}
      message="You’ll see each other’s posts and can be matched again. If you were friends, that doesn’t come back."
      confirmLabel="Unblock"
      loading={unblock.isPending}
      error={unblock.error}
      onConfirm={() => unblock.mutate(id, { onSuccess: done })}
      onClose={onClose}
    />
  );
}

export function Blocked(): ReactElement {
  const [chosen, setChosen] = useState<BlockedMember>();
  return (
    <Screen scroll={false}>
      <PagedList
        query={useBlocked()}
        divided
        refreshable={false}
        renderItem={(member) => (
          <View style={styles.row}>
            <Avatar nickname={member.nickname} />
            <Text strong numberOfLines={2} style={styles.name}>
              {member.nickname}
            </Text>
            <Button
              compact
              variant="secondary"
              label="Unblock"
              aria-label={`Unblock ${member.nickname}`}
              onPress={() => setChosen(member)}
            />
          </View>
        )}
        empty={{
          icon: 'ban-outline',
          title: 'Nobody is blocked',
          message: 'You can block someone from a call, a post or a chat. They aren’t told.',
        }}
      />
      {chosen && <UnblockSheet member={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  name: { flex: 1 },
});
