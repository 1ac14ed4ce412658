import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ClientPayload, Friend } from '@voicematch/protocol';
import type { ComponentProps } from 'react';
import { beginSession, endSession } from '../../../api/session';
import { Bubble } from '../../../components/chat/Bubble';
import { fakeSocket } from '../../../testing/fakeSocket';
import { renderScreen } from '../../../testing/renderScreen';
import { someMember, stubServer } from '../../../testing/stubServer';
import { BoardTab } from '../board/BoardTab';
import { LiveShell } from '../live/LiveShell';
import { Chat } from './Chat';
import { FriendsTab } from './FriendsTab';

const theo: Friend = {
  id: 'theo',
  nickname: 'Theo',
  avatarUrl: null,
  type: 'ENTP',
  bio: '',
  online: true,
  unread: false,
  lastMessage: null,
  missedCallAt: null,
};
const page = <Item,>(...items: Item[]) => ({ items, next: null });
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  stubServer({
    'GET /friends': () => page(theo),
    'GET /friends/:userId': () => theo,
    'GET /friends/:userId/messages': () => page(),
    'GET /posts': () =>
      page({
        id: 'invite',
        kind: 'invite' as const,
        text: 'Awake?',
        author: theo,
        replyCount: 0,
        ringable: true,
        createdAt: 0,
      }),
  });
  await beginSession({ token: 'token', userId: someMember.user.id });
});
afterEach(() => act(endSession));

test('a failed send keeps its text and its id, and the message shows once', async () => {
  const props = { route: { params: { userId: 'theo' } } } as ComponentProps<typeof Chat>;
  await renderScreen(
    <LiveShell>
      <Chat {...props} />
    </LiveShell>,
  );
  await screen.findByText('No messages yet');
  fakeSocket.answers['message.send'] = () => ({
    ok: false,
    code: 'try_again',
    message: 'Not now.',
  });
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await press('Send');
  await screen.findByText('Not now.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');

  fakeSocket.answers['message.send'] = ({ id, toId, text }: ClientPayload<'message.send'>) => {
    const message = { id, text, senderId: someMember.user.id, sentAt: 1 };
    fakeSocket.emit('message.new', { ...message, toId, from: someMember.profile, unreadChats: 0 });
    return { ok: true, message };
  };
  await press('Send');
  expect(await screen.findAllByText('Hello')).toHaveLength(1);
  const [first, second] = fakeSocket.sentAs('message.send');
  expect(second).toEqual(first);
});

test('a message of hundreds of lines is folded until it is asked for', async () => {
  const text = `${'la\n'.repeat(300)}The end`;
  await renderScreen(<Bubble message={{ id: 'song', senderId: 'theo', text, sentAt: 1 }} />);
  expect(screen.queryByText(/The end/)).toBeNull();
  await press('Show more');
  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

test('a screen reader can unfriend without swiping', async () => {
  await renderScreen(<FriendsTab />);
  await fireEvent(await screen.findByRole('button', { name: /Say hello/ }), 'accessibilityAction');
  expect(screen.getByText('Unfriend Theo?')).toBeOnTheScreen();
});

test('Call on an invite rings its author', async () => {
  await renderScreen(
    <LiveShell>
      <BoardTab {...({ route: {} } as ComponentProps<typeof BoardTab>)} />
    </LiveShell>,
  );
  await press('Call Theo');
  await waitFor(() =>
    expect(fakeSocket.sentAs('call.ring')).toMatchObject([{ toId: 'theo', postId: 'invite' }]),
  );
});
