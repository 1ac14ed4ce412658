import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE, type ReportDetail } from '@voicematch/protocol';
import { formatTimeLeft } from '../../../components/safety/reportLabels';
import { useToast } from '../../../stores/toast';
import { renderScreen } from '../../../testing/renderScreen';
import { refusal, stubServer } from '../../../testing/stubServer';
import { Blocked } from '../Blocked';
import { Report } from './Report';
import { Reports } from './Reports';

const onCall: ReportDetail = {
  id: 'report-id',
  targetKind: 'call',
  reason: 'harassment',
  evidence: { nickname: 'Theo', bio: '' },
  createdAt: 0,
  remainingMs: 3 * HOUR,
  urgent: true,
  pausing: false,
  action: null,
  outcome: null,
  caseNumber: null,
  undone: false,
  callMs: 53_000,
  reach: 'account',
  accountAgeMs: 80 * HOUR,
  reporters: 2,
  note: 'Shouted at me',
  avatarUrl: null,
  targetStatus: 'active',
  refusedBefore: false,
  earlier: [],
};

async function openReport() {
  const navigation = { goBack: jest.fn(), isFocused: jest.fn(() => true) };
  await renderScreen(
    <Report navigation={navigation as never} route={{ params: { id: onCall.id } } as never} />,
  );
  return navigation;
}

test.each([
  [24 * HOUR - 1, '23 h left'],
  [HOUR, '1 h left'],
  [HOUR - 1, '59 min left'],
  [-5 * MINUTE, '5 min overdue'],
  [-30 * HOUR, '30 h overdue'],
])('%i ms reads “%s”', (ms, words) => expect(formatTimeLeft(ms)).toBe(words));

test('an urgent report is flagged in the queue, and opens', async () => {
  stubServer({ 'GET /moderation/reports': () => ({ items: [onCall], next: null }) });
  const navigate = jest.fn();
  await renderScreen(<Reports navigation={{ navigate } as never} route={{} as never} />);
  expect(await screen.findByLabelText('Urgent')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('3 h left'));
  expect(navigate).toHaveBeenCalledWith('Report', { id: onCall.id });
});

test('a call offers nothing to remove, and a verdict that fails can be sent again', async () => {
  const received = stubServer({
    'GET /moderation/reports/:id': () => onCall,
    'POST /moderation/reports/:id/resolve': () => refusal('try_again'),
  });
  const { goBack } = await openReport();
  expect(await screen.findByText('Shouted at me')).toBeOnTheScreen();
  expect(screen.queryByText('Remove content')).toBeNull();

  await fireEvent.press(screen.getByText('Suspend 7 days'));
  await fireEvent.press(screen.getAllByText('Suspend 7 days').at(-1)!);
  expect(await screen.findByText(/Please try again/)).toBeOnTheScreen();
  expect(screen.getByText('Suspend this member?')).toBeOnTheScreen();
  expect(received.flatMap(({ body }) => body ?? [])).toEqual([{ verdict: 'suspend' }]);
  expect(goBack).not.toHaveBeenCalled();
});

test.each([
  ['successor', /may be someone else’s/, /The new one with its username is banned/],
  ['nothing', /only closes the report/, /nobody was banned/],
] as const)('a ban that falls on %s says so before and after', async (reach, before, after) => {
  stubServer({
    'GET /moderation/reports/:id': () => ({ ...onCall, targetStatus: 'deleted', reach }),
    'POST /moderation/reports/:id/resolve': () => ({ outcome: reach, caseNumber: null }),
  });
  const { goBack } = await openReport();
  await fireEvent.press(await screen.findByText('Ban'));
  expect(screen.getByText(before)).toBeOnTheScreen();
  await fireEvent.press(screen.getAllByText('Ban').at(-1)!);
  await waitFor(() => expect(goBack).toHaveBeenCalledTimes(1));
  expect(useToast.getState().toast?.message).toMatch(after);
});

test('a ban warns of a deletion that came while the report was being read', async () => {
  let report = onCall;
  stubServer({ 'GET /moderation/reports/:id': () => report });
  await openReport();
  const ban = await screen.findByText('Ban');
  report = { ...onCall, targetStatus: 'deleted', reach: 'successor' };
  await fireEvent.press(ban);
  expect(await screen.findByText(/may be someone else’s/)).toBeOnTheScreen();
});

test('a verdict’s late reply does not close the screen that the moderator has moved on to', async () => {
  stubServer({
    'GET /moderation/reports/:id': () => onCall,
    'POST /moderation/reports/:id/resolve': () => ({ outcome: 'dismissed', caseNumber: null }),
  });
  const { goBack, isFocused } = await openReport();
  await fireEvent.press(await screen.findByText('Dismiss'));
  isFocused.mockReturnValue(false);
  await fireEvent.press(screen.getAllByText('Dismiss').at(-1)!);
  await waitFor(() => expect(useToast.getState().toast?.message).toBe('Report dismissed.'));
  expect(goBack).not.toHaveBeenCalled();
});

test('a report whose ban was undone says so', async () => {
  const ban = { action: 'ban', outcome: 'account', caseNumber: '1234-5678' } as const;
  stubServer({ 'GET /moderation/reports/:id': () => ({ ...onCall, ...ban, undone: true }) });
  await openReport();
  expect(await screen.findByText(/Case 1234-5678 has since been undone/)).toBeOnTheScreen();
});

test('unblocking asks first, then empties the list', async () => {
  let items = [{ id: 'theo-id', nickname: 'Theo' }];
  stubServer({
    'GET /blocks': () => ({ items, next: null }),
    'DELETE /blocks/:userId': () => void (items = []),
  });
  await renderScreen(<Blocked />);
  await fireEvent.press(await screen.findByLabelText('Unblock Theo'));
  expect(screen.getByText('Unblock Theo?')).toBeOnTheScreen();
  await fireEvent.press(screen.getAllByText('Unblock').at(-1)!);
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
