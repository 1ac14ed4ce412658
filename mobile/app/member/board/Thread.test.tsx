import { act, fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '@voicematch/protocol';
import type { ComponentProps } from 'react';
import { renderScreen } from '../../../testing/renderScreen';
import { someMember, stubServer } from '../../../testing/stubServer';
import { Thread } from './Thread';

const post = (text: string, createdAt: number) => ({
  id: text,
  kind: 'post' as const,
  text,
  author: someMember.profile,
  replyCount: 1,
  ringable: false,
  createdAt,
});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Opens a thread whose replies, oldest first, the server gives out two to a page. */
async function openThread(replies: ReturnType<typeof post>[]) {
  stubServer({
    'GET /posts/:id': () => post('Where to?', 0),
    'GET /posts/:id/replies'({ url }) {
      const before = Number(url.searchParams.get('cursor') ?? Infinity);
      const items = replies.filter(({ createdAt }) => createdAt < before).reverse();
      return { items: items.slice(0, 2), next: items[2] ? String(items[1]?.createdAt) : null };
    },
  });
  const props = { route: { params: { id: 'thread' } } } as ComponentProps<typeof Thread>;
  await renderScreen(<Thread {...props} />);
  await screen.findAllByText(/^To /);
}

async function shownSoon() {
  await act(() => jest.advanceTimersByTimeAsync(5 * SECOND));
  return screen.getAllByText(/^To /).map(({ props }) => props.children);
}

test('an open thread shows a reply that takes the place of a deleted one', async () => {
  const replies = [post('To Lisbn', 1)];
  await openThread(replies);
  replies[0] = post('To Lisbon', 2);
  expect(await shownSoon()).toEqual(['To Lisbon']);
});

test('replies that arrive push none off the screen, and earlier ones still join up', async () => {
  const replies = [post('To A', 1), post('To B', 2), post('To C', 3)];
  await openThread(replies);
  replies.push(post('To D', 4));
  expect(await shownSoon()).toEqual(['To B', 'To C', 'To D']);
  await fireEvent.press(screen.getByText('Show earlier replies'));
  expect(await shownSoon()).toEqual(['To A', 'To B', 'To C', 'To D']);
});
