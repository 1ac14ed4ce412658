import { expect, test } from 'vitest';
import { screenSignal } from './signalCheck';

const channelName = 'channel';
const HOME = '198.51.100.7';
const RELAY = '203.0.113.9';
const AUDIO = 'm=audio 9 UDP/TLS/RTP/SAVPF 111';
const relayed = (address = HOME) =>
  `candidate:3489120551 1 udp 41885439 ${RELAY} 50000 typ relay raddr ${address} rport 6000 generation 0 ufrag abcd`;
const SCRUBBED = `candidate:50000 1 udp 41885439 ${RELAY} 50000 typ relay raddr 0.0.0.0 rport 0 generation 0 ufrag abcd`;

const offerOf = (lines: string[], end = '\r\n') => ({
  channelName,
  description: { type: 'offer' as const, sdp: lines.map((line) => line + end).join('') },
});
const candidateOf = (candidate: string) => ({ channelName, candidate: { candidate, sdpMid: '0' } });

test.each([HOME, '2001:db8::7'])('a relay candidate loses %s and its checksum', (address) => {
  expect(screenSignal(candidateOf(relayed(address)), false)).toEqual(candidateOf(SCRUBBED));
});

test('an unknown extension is taken off a candidate', () => {
  expect(screenSignal(candidateOf(`${relayed()} via ${HOME}`), false)).toEqual(
    candidateOf(SCRUBBED),
  );
});

test.each([
  `candidate:1 1 udp 1 ${HOME} 6000 typ host`,
  `candidate:1 1 udp 1 ${HOME} 6000 typ srflx raddr 10.0.0.2 rport 6000`,
  `candidate:1 1 udp 1 ${HOME} 6000 typ prflx`,
  `candidate:1 1 udp 1 ${HOME} 6000 typ host note typ relay`,
  `${relayed()}\r\na=candidate:1 1 udp 1 ${HOME} 6000 typ host`,
  'nonsense',
])('%j is dropped, unless the pair may connect directly', (candidate) => {
  expect(screenSignal(candidateOf(candidate), false)).toBe('drop');
  expect(screenSignal(candidateOf(candidate), true)).toEqual(candidateOf(candidate));
});

test.each(['\r\n', '\n'])('no address is left in a description whose lines end in %j', (end) => {
  const sent = [
    `o=- 42 2 IN IP4 ${HOME}`,
    AUDIO,
    `c=IN IP4 ${HOME}`,
    `a=rtcp:6001 IN IP4 ${HOME}`,
    `a=candidate:1 1 udp 1 ${HOME} 6000 typ host`,
    `a=${relayed()}`,
    `a=remote-candidates:1 ${HOME} 6000`,
    'a=rtcp-mux',
  ];
  expect(screenSignal(offerOf(sent, end), false)).toEqual(
    offerOf([
      'o=- 42 2 IN IP4 127.0.0.1',
      AUDIO,
      'c=IN IP4 0.0.0.0',
      'a=rtcp:9 IN IP4 0.0.0.0',
      `a=${SCRUBBED}`,
      'a=rtcp-mux',
    ]),
  );
});

test.each([
  ['no stream', ['v=0']],
  ['video', ['m=video 9 UDP/TLS/RTP/SAVPF 96']],
  ['two audio streams', [AUDIO, AUDIO]],
  ['a data channel', [AUDIO, 'm=application 9 UDP/DTLS/SCTP webrtc-datachannel']],
  ['video behind a bare line end', [`${AUDIO}\nm=video 9 UDP/TLS/RTP/SAVPF 96`]],
])('a description with %s is refused', (_, lines) => {
  for (const direct of [false, true]) expect(screenSignal(offerOf(lines), direct)).toBe('refuse');
});

test('a description outlives a dropped candidate beside it', () => {
  const host = candidateOf(`candidate:1 1 udp 1 ${HOME} 6000 typ host`);
  expect(screenSignal({ ...offerOf([AUDIO]), ...host }, false)).toEqual(offerOf([AUDIO]));
});

test.each([
  candidateOf(''),
  { channelName, candidate: null },
  { channelName, request: 'restart' as const, connection: 'one', round: 2 },
])('%j passes as it is', (signal) => {
  expect(screenSignal(signal, false)).toEqual(signal);
});
