import { StatsMonitor } from './statsMonitor';

/** The last of one reading a second; `statsAt` gives the statistics of each. */
function readFor(seconds: number, statsAt: (second: number) => object[], muted = false) {
  const monitor = new StatsMonitor();
  const readings = Array.from({ length: seconds + 1 }, (_, second) =>
    monitor.read(new Map(Object.entries(statsAt(second))), second * 1000, muted),
  );
  return readings.at(-1)!;
}

test.each([
  [50, 0, false],
  [49, 1, false],
  [40, 10, true],
  [2, 1, false],
])('%i packets a second with %i lost is weak: %s', (received, lost, weak) => {
  const statsAt = (second: number) => [
    { type: 'inbound-rtp', packetsReceived: received * second, packetsLost: lost * second },
  ];
  expect(readFor(5, statsAt)).toMatchObject({ weak, alive: true, hasAskedAgain: false });
});

test('packets that arrive on a second try still count as lost, each way', () => {
  const statsAt = (second: number) => [
    { type: 'inbound-rtp', packetsReceived: 50 * second, packetsLost: 0, nackCount: 5 * second },
    { type: 'outbound-rtp', packetsSent: 60 * second, retransmittedPacketsSent: 10 * second },
  ];
  expect(readFor(5, statsAt)).toMatchObject({
    incomingLoss: 0.1,
    outgoingLoss: 0.2,
    hasAskedAgain: true,
    weak: true,
  });
});

test('counters that start again are neither silence nor loss', () => {
  const statsAt = (second: number) => [
    { type: 'inbound-rtp', packetsReceived: second < 5 ? 50 * second : 5, packetsLost: 0 },
  ];
  expect(readFor(5, statsAt)).toMatchObject({ alive: true, incomingLoss: null });
});

test('a slow route is weak, and alive without audio while it answers checks', () => {
  const pair = { id: '0', type: 'candidate-pair', nominated: true, currentRoundTripTime: 1 };
  expect(readFor(2, (second) => [{ ...pair, responsesReceived: second }])).toMatchObject({
    weak: true,
    alive: true,
    hasSound: false,
  });
  expect(readFor(2, () => [{ ...pair, responsesReceived: 3 }]).alive).toBe(false);
});

test('only an unmuted microphone that gives nothing at all is called silent', () => {
  const source = (totalAudioEnergy?: number) => [{ type: 'media-source', totalAudioEnergy }];
  expect(readFor(6, () => source(0)).silentMicrophone).toBe(true);
  expect(readFor(5, () => source(0)).silentMicrophone).toBe(false);
  expect(readFor(9, () => source(0), true).silentMicrophone).toBe(false);
  expect(readFor(9, (second) => source(second / 1e6)).silentMicrophone).toBe(false);
  expect(readFor(9, () => source(undefined)).silentMicrophone).toBe(false);
});

test.each([
  [0, 0],
  [0.1, 0.6],
  [1, 1],
])('a level of %d moves the halo to %d', (audioLevel, partnerLevel) => {
  expect(readFor(0, () => [{ type: 'inbound-rtp', audioLevel }])).toMatchObject({ partnerLevel });
});
