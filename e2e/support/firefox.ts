import { launch, type Browser, type Page } from 'puppeteer-core';
import { findProgram } from './programs';

/** `FIREFOX_PATH`, or one on the `PATH`. */
export const firefoxPath = process.env.FIREFOX_PATH || findProgram(['firefox-esr', 'firefox']);

/**
 * A Firefox whose microphone plays `tone`, and which reaches only this computer. Its rules for
 * choosing network routes for a call are left as they come.
 */
export function launchFirefox(tone: number): Promise<Browser> {
  return launch({
    browser: 'firefox',
    executablePath: firefoxPath,
    defaultViewport: { width: 390, height: 844 },
    extraPrefsFirefox: {
      'media.navigator.streams.fake': true,
      'media.navigator.audio.fake_frequency': tone,
      'media.navigator.permission.disabled': true,
      // Puppeteer turns off updates and telemetry. Whatever is left finds every name on loopback.
      'network.dns.native-is-localhost': true,
      'network.trr.mode': 5,
      'network.dns.native_https_query': false,
      'network.captive-portal-service.enabled': false,
      'network.connectivity-service.enabled': false,
    },
  });
}

/**
 * The pitch that the page is playing, to the nearest 20 Hz. It is recorded rather than analysed
 * live, since Firefox starts no `AudioContext` on a machine without a sound card.
 */
export function recordedPitch(page: Page): Promise<number | null> {
  return page.evaluate(async () => {
    const stream = document.querySelector('audio')?.srcObject;
    if (!(stream instanceof MediaStream)) return null;
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    setTimeout(() => recorder.stop(), 600);
    const bytes = await (await recorded).data.arrayBuffer();
    const sound = await new OfflineAudioContext(1, 1, 48_000)
      .decodeAudioData(bytes)
      .catch(() => null);
    if (!sound) return null;
    const samples = sound.getChannelData(0).slice(sound.length / 2);
    const cycles = samples.filter((sample, at) => sample > 0 && (samples[at - 1] ?? 0) < 0).length;
    return Math.round((cycles * sound.sampleRate) / samples.length / 20) * 20;
  });
}
