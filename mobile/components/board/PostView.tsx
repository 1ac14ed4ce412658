import type { Post } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeletePost } from '../../api/board';
import { useMe } from '../../api/me';
import { space } from '../../constants';
import { useRing } from '../../hooks/useRing';
import { countOf } from '../../utils/countOf';
import { formatTimestamp } from '../../utils/formatTimestamp';
import { NameLine } from '../NameLine';
import { openMemberSheet } from '../safety/MemberSheets';
import { Avatar, Button, ConfirmSheet, FoldedText, IconButton, Text } from '../ui';

interface Props {
  post: Post;
  /** A reply has no thread to open and no Call button. */
  reply?: boolean;
  onOpen?: () => void;
}

export function PostView({ post, reply, onOpen }: Props): ReactElement {
  const { id, author, replyCount } = post;
  const own = useMe().user.id === author.id;
  const call = useRing(author.id, { postId: id });
  const remove = useDeletePost();
  const [deleting, setDeleting] = useState(false);
  const callable = post.kind === 'invite' && !reply && !own;

  return (
    <View role="article" style={styles.post}>
      <View style={styles.top}>
        <Avatar
          nickname={author.nickname}
          url={author.avatarUrl}
          size={40}
          online={post.ringable}
        />
        <View style={styles.grow}>
          <NameLine card={author} />
          <Text variant="caption" tone="quiet">
            {formatTimestamp(post.createdAt)}
          </Text>
        </View>
        {own ? (
          <IconButton icon="trash-outline" label="Delete" onPress={() => setDeleting(true)} />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${author.nickname}’s post`}
            onPress={() =>
              openMemberSheet('menu', { partner: author, content: { kind: 'post', id } })
            }
          />
        )}
      </View>
      <FoldedText text={post.text}>{(shown) => <Text>{shown}</Text>}</FoldedText>
      {(onOpen || callable) && (
        <View style={styles.actions}>
          {onOpen && (
            <Button
              compact
              variant="quiet"
              icon="chatbubble-outline"
              label={replyCount === 0 ? 'Reply' : countOf(replyCount, 'reply', 'replies')}
              onPress={onOpen}
              style={styles.flush}
            />
          )}
          {callable && !post.ringable && (
            <Text variant="small" tone="quiet" style={styles.unavailable}>
              Can’t be rung right now
            </Text>
          )}
          {callable && post.ringable && (
            <Button
              compact
              icon="call"
              label="Call"
              aria-label={`Call ${author.nickname}`}
              style={styles.call}
              {...call}
            />
          )}
        </View>
      )}
      <ConfirmSheet
        visible={deleting}
        title={reply ? 'Delete this reply?' : 'Delete this post?'}
        message={reply ? 'This can’t be undone.' : 'Its replies go with it. This can’t be undone.'}
        confirmLabel="Delete"
        danger
        loading={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(id, { onSuccess: () => setDeleting(false) })}
        onClose={() => setDeleting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginRight: -space.sm },
  grow: { flex: 1 },
  actions: { flexDirection: 'row' },
  flush: { marginLeft: -space.md },
  call: { marginLeft: 'auto' },
  unavailable: { flex: 1, alignSelf: 'center', textAlign: 'right' },
});
