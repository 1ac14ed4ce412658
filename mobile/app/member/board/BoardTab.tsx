import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation, useIsFocused } from '@react-navigation/native';
import type { PostKind } from '@voicematch/protocol';
import { useCallback, type ReactElement } from 'react';
import { refreshBoard, useThreads } from '../../../api/board';
import { KindSwitch } from '../../../components/board/KindSwitch';
import { PostView } from '../../../components/board/PostView';
import { IconButton, PagedList, Screen } from '../../../components/ui';
import { space } from '../../../constants';
import type { TabRoutes } from '../../../constants/routes';

const empty = {
  invite: {
    icon: 'call-outline',
    title: 'No invites yet',
    message: 'Say what you’d like to talk about, and anyone can ring you from here.',
  },
  post: {
    icon: 'reader-outline',
    title: 'No posts yet',
    message: 'Share a thought or ask a question to get things going.',
  },
} as const;

export function ComposeButton({ kind = 'invite' }: { kind?: PostKind }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="create-outline"
      label="New post"
      variant="tinted"
      style={{ marginRight: space.sm }}
      onPress={() => navigate('Compose', { kind })}
    />
  );
}

export function BoardTab({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Board'>): ReactElement {
  const { navigate } = useNavigation();
  const kind = route.params?.kind ?? 'invite';
  const threads = useThreads(kind, useIsFocused());
  useFocusEffect(useCallback(() => void refreshBoard(), []));

  return (
    <Screen
      scroll={false}
      header={<KindSwitch value={kind} onChange={(next) => navigation.setParams({ kind: next })} />}
    >
      <PagedList
        key={kind}
        query={threads}
        divided
        empty={{
          ...empty[kind],
          action: { label: 'Write the first', onPress: () => navigate('Compose', { kind }) },
        }}
        renderItem={(post) => (
          <PostView post={post} onOpen={() => navigate('Thread', { id: post.id })} />
        )}
      />
    </Screen>
  );
}
