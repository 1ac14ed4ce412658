import { expect, onTestFinished, test, vi } from 'vitest';
import { FAILED } from '../switchboard/runner';
import { LeaderClient } from './leaderClient';

function following() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sent = [];
  const leaderClient = new LeaderClient(
    (message) => sent.push(message),
    () => [],
  );
  leaderClient.follow(1, true);
  const sentIn = (term) =>
    sent.filter((one) => one.term === term).map((one) => one.command?.kind ?? one.type);
  return { leaderClient, sentIn };
}

test('a new leader gets what is unanswered, in order, but no signal or end twice', async () => {
  const { leaderClient, sentIn } = following();
  const outcomes = ['mute', 'end', 'start', 'signal', 'decide'].map((kind) =>
    leaderClient.run({ kind }),
  );
  leaderClient.answer(1, { answer: {} });
  leaderClient.term = null;
  void leaderClient.run({ kind: 'signal' });
  leaderClient.follow(2, false);
  expect(sentIn(2)).toEqual(['hello', 'start', 'decide', 'signal']);
  expect([await outcomes[1], await outcomes[3]]).toEqual([FAILED, FAILED]);
});

test('a command is refused after a few seconds, but a block still reaches the leader', async () => {
  const { leaderClient, sentIn } = following();
  const outcomes = ['start', 'membersChanged'].map((kind) => leaderClient.run({ kind }));
  vi.runAllTimers();
  expect(await Promise.all(outcomes)).toEqual([FAILED, FAILED]);
  leaderClient.follow(2, false);
  expect(sentIn(2)).toEqual(['hello', 'membersChanged']);
});
