import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { refreshFriends, useFriends } from '../../../api/friends';
import { FriendRow } from '../../../components/friends/FriendRow';
import { Requests } from '../../../components/friends/Requests';
import { PagedList, Screen } from '../../../components/ui';

export function FriendsTab(): ReactElement {
  useFocusEffect(useCallback(() => void refreshFriends(), []));
  return (
    <Screen scroll={false}>
      <PagedList
        query={useFriends()}
        divided
        refreshable={false}
        ListHeaderComponent={<Requests />}
        empty={{
          icon: 'people-outline',
          title: 'No friends yet',
          message: 'After a good call, or in a thread you share, send a friend request.',
        }}
        renderItem={(friend) => <FriendRow friend={friend} />}
      />
    </Screen>
  );
}
