import type { ErrorBody } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecheckSanction } from '../../api/account';
import { useAccountNotices } from '../../api/accountNotices';
import { signOut } from '../../api/me';
import { CaseCard } from '../../components/safety/CaseCard';
import { Button, EmptyState, ErrorNotice, Screen } from '../../components/ui';
import { space } from '../../constants';

export function Sanction({ sanction: { code, notice } }: { sanction: ErrorBody }): ReactElement {
  const recheck = useRecheckSanction();
  const suspended = code === 'suspended';
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={recheck.error} />
          <Button
            label="Check again"
            loading={recheck.isPending}
            onPress={() => recheck.mutate()}
          />
          <View style={styles.row}>
            <Button
              compact
              style={styles.grow}
              variant="secondary"
              label="Sign out"
              onPress={signOut}
            />
            <Button
              compact
              style={styles.grow}
              variant="dangerSoft"
              label="Delete account"
              onPress={() => useAccountNotices.setState({ deleting: true })}
            />
          </View>
        </>
      }
    >
      <EmptyState
        icon="hand-left-outline"
        tone="danger"
        title={suspended ? 'Your account is suspended' : 'Your account is banned'}
        message={`You can’t match, call, post or message${suspended ? ' until it ends' : ''}.`}
      />
      {notice && <CaseCard {...notice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
