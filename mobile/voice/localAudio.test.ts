import { webrtc } from '../testing/fakeWebrtc';
import { LocalAudio } from './localAudio';

test('a pause stops sound both ways, also on a later connection, and leaves mute alone', async () => {
  webrtc.reset();
  const audio = new LocalAudio(false, { changed() {}, async opened() {}, failed() {} });
  const [first, second] = [{ enabled: true }, { enabled: true }] as [
    MediaStreamTrack,
    MediaStreamTrack,
  ];
  audio.setPaused(true);
  await audio.open();
  audio.play(first);
  audio.play(second);
  expect([audio.track?.enabled, first.enabled, second.enabled]).toEqual([false, false, false]);

  audio.setMuted(true);
  audio.setPaused(false);
  expect([audio.track?.enabled, second.enabled]).toEqual([false, true]);
  audio.setMuted(false);
  expect(audio.track?.enabled).toBe(true);
  audio.close();
});
