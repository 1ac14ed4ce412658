import { useIsFocused } from '@react-navigation/native';
import { LENGTHS, type Post } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCreatePost, usePost, useReplies } from '../../../api/board';
import { PostView } from '../../../components/board/PostView';
import { Composer } from '../../../components/Composer';
import { NewestButton } from '../../../components/NewestButton';
import { EmptyState, PagedList, QueryState, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../constants/routes';
import { useNewestInView } from '../../../hooks/useNewestInView';
import { usePalette } from '../../../hooks/usePalette';

export function Thread({ navigation, route }: ScreenProps<'Thread'>): ReactElement {
  const { id } = route.params;
  const onScreen = useIsFocused();
  const opener = usePost(id, onScreen);
  const replies = useReplies(id, onScreen);
  const create = useCreatePost();
  const { card } = usePalette();
  const newestAt = replies.data && (replies.data.pages[0]?.items[0]?.createdAt ?? 0);
  const { missed, showNewest, list } = useNewestInView<Post>(newestAt);

  if ([opener, replies].some(({ error }) => error?.code === 'not_found')) {
    return (
      <Screen>
        <EmptyState
          icon="trash-outline"
          title="This thread is gone"
          message="It was deleted, or is hidden from you."
          action={{ label: 'Back to the board', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const kind = opener.data?.kind;
  return (
    <Screen
      scroll={false}
      footer={
        kind && (
          <Composer
            label="Write a reply"
            length={LENGTHS.post}
            onSend={(text) => create.mutateAsync({ kind, text, parentId: id }).then(showNewest)}
          />
        )
      }
    >
      <QueryState query={opener}>
        {(post) => (
          <PagedList
            {...list}
            query={replies}
            oldestFirst={{ moreLabel: 'Show earlier replies' }}
            refreshable={false}
            divided
            ListHeaderComponent={
              <View style={{ backgroundColor: card }}>
                <PostView post={post} />
              </View>
            }
            empty={{
              icon: 'chatbubble-outline',
              title: 'No replies yet',
              message: 'Write the first one below.',
            }}
            renderItem={(reply) => <PostView reply post={reply} />}
          />
        )}
      </QueryState>
      {missed && <NewestButton label="New reply" onPress={showNewest} />}
    </Screen>
  );
}
