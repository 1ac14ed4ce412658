import { expect, onTestFinished, test, vi } from 'vitest';
import { FAILED } from '../switchboard/runner';
import { Uplink } from './uplink';

function following() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sent = [];
  const uplink = new Uplink(
    (message) => sent.push(message),
    () => [],
  );
  uplink.follow(1, true);
  const sentIn = (term) =>
    sent.filter((one) => one.term === term).map((one) => one.command?.kind ?? one.type);
  return { uplink, sentIn };
}

test('a new leader gets what is unanswered, in order, but no signal or end twice', async () => {
  const { uplink, sentIn } = following();
  const outcomes = ['mute', 'end', 'start', 'signal', 'decide'].map((kind) => uplink.run({ kind }));
  uplink.answer(1, { answer: {} });
  uplink.term = null;
  void uplink.run({ kind: 'signal' });
  uplink.follow(2, false);
  expect(sentIn(2)).toEqual(['hello', 'start', 'decide', 'signal']);
  expect([await outcomes[1], await outcomes[3]]).toEqual([FAILED, FAILED]);
});

test('a command is refused after a few seconds, but a block still reaches the leader', async () => {
  const { uplink, sentIn } = following();
  const outcomes = ['start', 'reread'].map((kind) => uplink.run({ kind }));
  vi.runAllTimers();
  expect(await Promise.all(outcomes)).toEqual([FAILED, FAILED]);
  uplink.follow(2, false);
  expect(sentIn(2)).toEqual(['hello', 'reread']);
});
