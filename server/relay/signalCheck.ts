import type { Signal } from '@voicematch/protocol';

const NOWHERE = 'IN IP4 0.0.0.0';
const RELAY_CANDIDATE = /^candidate:(\S+) (\d+ \w+ \d+ \S+ (\d+)) typ relay((?: \S+ \S+)*)$/;
const HARMLESS_EXTENSIONS = new Set([
  'generation',
  'ufrag',
  'tcptype',
  'network-id',
  'network-cost',
]);

/** A relay candidate with every trace of its sender's address taken out, or null for any other. */
function scrubCandidate(candidate: string): string | null {
  const parts = RELAY_CANDIDATE.exec(candidate.trim());
  if (!parts) return null;
  const [, foundation = '', route, relayPort, extensions = ''] = parts;
  const kept = extensions.replace(/ (\S+) \S+/g, (pair, name: string) => {
    if (name === 'raddr') return ' raddr 0.0.0.0';
    if (name === 'rport') return ' rport 0';
    return HARMLESS_EXTENSIONS.has(name) ? pair : '';
  });
  // A long foundation is libwebrtc's checksum of the local address, which trying addresses undoes.
  return `candidate:${foundation.length > 3 ? relayPort : foundation} ${route} typ relay${kept}`;
}

function scrubLine(line: string): string | null {
  if (line.startsWith('c=')) return `c=${NOWHERE}`;
  if (line.startsWith('o=')) return `${line.split(' ', 3).join(' ')} IN IP4 127.0.0.1`;
  if (line.startsWith('a=rtcp:')) return `a=rtcp:9 ${NOWHERE}`;
  if (line.startsWith('a=remote-candidates')) return null;
  if (!line.startsWith('a=candidate')) return line;
  const candidate = scrubCandidate(line.slice('a='.length));
  return candidate && `a=${candidate}`;
}

/**
 * What the partner may receive of a signal. A description must hold one audio stream and nothing
 * else. Unless the pair may connect directly, only the relay's addresses get through: this is the
 * second layer, behind the relay-only policy of the sender's own peer connection.
 */
export function screenSignal(signal: Signal, direct: boolean): Signal | 'drop' | 'refuse' {
  const { description, candidate } = signal;
  const lines = description?.sdp.split(/[\r\n]+/).map((line) => line.trimStart());
  if (lines) {
    const media = lines.filter((line) => line.startsWith('m='));
    if (media.length !== 1 || !media[0]?.startsWith('m=audio ')) return 'refuse';
  }
  if (direct) return signal;

  const screened = { ...signal };
  if (description && lines) {
    const kept = lines.map(scrubLine).filter((line) => line !== null);
    screened.description = { type: description.type, sdp: kept.join('\r\n') };
  }
  // An empty candidate only marks the end of the list.
  if (candidate?.candidate) {
    const scrubbed = scrubCandidate(candidate.candidate);
    if (scrubbed) screened.candidate = { ...candidate, candidate: scrubbed };
    else if (description) delete screened.candidate;
    else return 'drop';
  }
  return screened;
}
