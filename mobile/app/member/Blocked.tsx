import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlocked, useUnblock } from '../../api/safety';
import { Avatar, Button, ErrorNotice, PagedList, Screen, Text } from '../../components/ui';
import { space } from '../../constants';

export function Blocked(): ReactElement {
  const unblock = useUnblock();
  return (
    <Screen scroll={false} footer={unblock.error && <ErrorNotice error={unblock.error} />}>
      <PagedList
        query={useBlocked()}
        divided
        refreshable={false}
        empty={{
          icon: 'shield-checkmark-outline',
          title: 'Nobody is blocked',
          message: 'You can block someone from a call, a post or a chat.',
        }}
        renderItem={({ id, nickname }) => (
          <View style={styles.row}>
            <Avatar nickname={nickname} size={40} />
            <Text strong style={styles.name}>
              {nickname}
            </Text>
            <Button
              compact
              variant="secondary"
              label="Unblock"
              aria-label={`Unblock ${nickname}`}
              loading={unblock.isPending && unblock.variables === id}
              onPress={() => unblock.mutate(id)}
            />
          </View>
        )}
      />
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
