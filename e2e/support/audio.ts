import { expect, type Page } from '@playwright/test';

export interface Media {
  peers: RTCPeerConnection[];
  microphones: MediaStreamTrack[];
}

declare global {
  interface Window {
    media: Media;
  }
}

/**
 * Call before the app loads. Keeps the page's peer connections and microphones in `window.media`, and
 * with `turnUrl` leads it to the relay by another way, such as a fault proxy.
 */
export async function watchMedia(page: Page, turnUrl?: string): Promise<void> {
  await page.addInitScript((url) => {
    const media: Media = (window.media = { peers: [], microphones: [] });
    const routed = (settings?: RTCConfiguration): RTCConfiguration | undefined =>
      url
        ? {
            ...settings,
            iceServers: settings?.iceServers
              ?.filter(({ username }) => username)
              .map((server) => ({ ...server, urls: url })),
          }
        : settings;
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(settings?: RTCConfiguration) {
        super(routed(settings));
        media.peers.push(this);
      }
      override setConfiguration(settings?: RTCConfiguration): void {
        super.setConfiguration(routed(settings));
      }
    };
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      media.microphones.push(...stream.getTracks());
      return stream;
    };
  }, turnUrl);
}

/** The pitch that the page is playing, to the nearest 20 Hz, or null for silence. */
export function heardPitch(page: Page): Promise<number | null> {
  return page.evaluate(async () => {
    const stream = document.querySelector('audio')?.srcObject;
    if (!(stream instanceof MediaStream)) return null;
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192, smoothingTimeConstant: 0 });
    context.createMediaStreamSource(stream).connect(analyser);
    while (context.currentTime < 0.3) await new Promise((resolve) => setTimeout(resolve, 20));
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await context.close();
    const loudest = Math.max(...levels);
    const hertz = (levels.indexOf(loudest) * context.sampleRate) / analyser.fftSize;
    return loudest < -75 ? null : Math.round(hertz / 20) * 20;
  });
}

/** `pitch` is the partner's tone, a multiple of 20, or null for silence. */
export async function expectToHear(page: Page, pitch: number | null): Promise<void> {
  await expect.poll(() => heardPitch(page), { intervals: [50] }).toBe(pitch);
}

interface MediaSummary {
  openMicrophones: number;
  openPeers: number;
  /** Of the open connections. */
  connected: number;
  /** Sent and received. */
  audioPackets: number;
  sentPackets: number;
  /** The types of the candidates in use, ours and the partner's. */
  route: string[];
}

/** Needs `watchMedia`. */
export function mediaSummary(page: Page): Promise<MediaSummary> {
  return page.evaluate(async () => {
    const open = window.media.peers.filter(({ signalingState }) => signalingState !== 'closed');
    let [received, sentPackets] = [0, 0];
    const route: string[] = [];
    for (const report of await Promise.all(open.map((peer) => peer.getStats()))) {
      report.forEach((stat) => {
        if (stat.type === 'inbound-rtp') received += stat.packetsReceived;
        if (stat.type === 'outbound-rtp') sentPackets += stat.packetsSent;
        const pair = stat.type === 'transport' && report.get(stat.selectedCandidatePairId);
        if (pair)
          route.push(
            ...[pair.localCandidateId, pair.remoteCandidateId].map(
              (id) => report.get(id).candidateType,
            ),
          );
      });
    }
    return {
      openMicrophones: window.media.microphones.filter(({ readyState }) => readyState === 'live')
        .length,
      openPeers: open.length,
      connected: open.filter(({ connectionState }) => connectionState === 'connected').length,
      audioPackets: received + sentPackets,
      sentPackets,
      route,
    };
  });
}
