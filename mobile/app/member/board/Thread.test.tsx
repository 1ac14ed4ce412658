import { act, screen } from '@testing-library/react-native';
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

test('an open thread shows a reply that takes the place of a deleted one', async () => {
  let items = [post('Lisbn', 1)];
  stubServer({
    'GET /posts/:id': () => post('Where to?', 0),
    'GET /posts/:id/replies': () => ({ items, next: null }),
  });
  const props = { route: { params: { id: 'thread' } } } as ComponentProps<typeof Thread>;
  await renderScreen(<Thread {...props} />);
  await screen.findByText('Lisbn');

  items = [post('Lisbon', 2)];
  await act(() => jest.advanceTimersByTimeAsync(5 * SECOND));
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
  expect(screen.queryByText('Lisbn')).toBeNull();
});
