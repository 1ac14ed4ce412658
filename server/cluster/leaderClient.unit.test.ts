import { expect, onTestFinished, test, vi } from 'vitest';
import { FAILED } from '../switchboard/runner';
import { LeaderClient } from './leaderClient';

function following() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const client = new LeaderClient();
  /** A leader that answers `mute` and nothing else. Returns the kinds that it is sent. */
  function newLeader() {
    const kinds = [];
    client.sendTo((commands, answer) => {
      kinds.push(...commands.map(({ kind }) => kind));
      if (commands[0].kind === 'mute') answer([{ answer: {} }]);
    });
    return kinds;
  }
  newLeader();
  return { client, newLeader };
}

test('a new leader gets what is unanswered, in order, but no signal or end twice', async () => {
  const { client, newLeader } = following();
  const outcomes = ['mute', 'end', 'start', 'signal', 'decide'].map((kind) => {
    const outcome = client.run({ kind });
    vi.advanceTimersByTime(100);
    return outcome;
  });
  client.sendTo(null);
  void client.run({ kind: 'signal' });
  expect(newLeader()).toEqual(['start', 'decide', 'signal']);
  expect([await outcomes[1], await outcomes[3]]).toEqual([FAILED, FAILED]);
});

test('a command is refused after a few seconds, but a block still reaches the leader', async () => {
  const { client, newLeader } = following();
  const outcomes = ['start', 'membersChanged'].map((kind) => client.run({ kind }));
  vi.runAllTimers();
  expect(await Promise.all(outcomes)).toEqual([FAILED, FAILED]);
  expect(newLeader()).toEqual(['membersChanged']);
});

test('commands gather while the leader is busy, but not for long', () => {
  const { client } = following();
  const messages = [];
  client.sendTo((commands, answer) => messages.push({ size: commands.length, answer }));
  const runApart = (count) => {
    for (let number = 0; number < count; number++) {
      void client.run({ kind: 'start' });
      vi.advanceTimersByTime(1);
    }
  };
  runApart(4);
  messages[0].answer([{ answer: {} }]);
  runApart(2);
  expect(messages.map(({ size }) => size)).toEqual([1, 3]);
  vi.advanceTimersByTime(20);
  expect(messages.map(({ size }) => size)).toEqual([1, 3, 2]);
});
