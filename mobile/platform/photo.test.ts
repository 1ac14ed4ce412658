// The JavaScript of the picker, the manipulator and the file system runs here. Their native modules
// are stood in for: the file system's by Expo's own mock, and the manipulator's by sharp.
import { AVATAR_BYTES } from '@voicematch/protocol';
import { File, Paths } from 'expo-file-system';
import { randomFillSync, randomUUID } from 'node:crypto';
import sharp, { type Region } from 'sharp';
import { readPhoto } from './photoFile';

jest.mock('expo-image-manipulator', () => {
  globalThis.expo.modules.ExpoImageManipulator = {
    manipulate: (source: string | MockImage) => mockManipulate(source),
  };
  return jest.requireActual('expo-image-manipulator');
});

interface MockImage {
  png: Buffer;
}

function save(bytes: Uint8Array, extension: string): string {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Both systems turn a photo upright as they decode it, and JPEG blackens what was transparent. */
function mockManipulate(source: string | MockImage) {
  const bytes = typeof source === 'string' ? Buffer.from(new File(source).bytesSync()) : source.png;
  const picture = sharp(bytes).autoOrient();
  const context = {
    crop({ originX, originY, ...size }: Omit<Region, 'left' | 'top'> & Record<string, number>) {
      picture.extract({ ...size, left: originX ?? 0, top: originY ?? 0 });
      return context;
    },
    resize: (size: { width: number }) => (picture.resize(size), context),
    async renderAsync() {
      const { data, info } = await picture
        .png({ compressionLevel: 0 })
        .toBuffer({ resolveWithObject: true });
      const saveAsync = async ({ format }: { format: 'jpeg' | 'png' }) => ({
        uri: save(await sharp(data).toFormat(format).toBuffer(), format),
      });
      return { png: data, width: info.width, height: info.height, saveAsync, release() {} };
    },
  };
  return context;
}

let picked: object | null = null;
globalThis.expo.modules.ExponentImagePicker = {
  launchImageLibraryAsync: async () => ({ canceled: !picked, assets: picked && [picked] }),
};
// Loaded only now, because the picker looks for its native module as it is imported.
const { chooseAvatar } = jest.requireActual<typeof import('./photo')>('./photo');

/** Android hands over the file as it is, with the type that its name suggests. */
async function upload(bytes: Uint8Array, mimeType: string) {
  picked = { uri: save(bytes, 'jpg'), mimeType };
  const file = await readPhoto((await chooseAvatar()) ?? '');
  return { size: file.length, picture: sharp(Buffer.from(file)) };
}

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } });

test('a camera photo of over 5 MB is uploaded as a small square', async () => {
  const raw = { width: 2400, height: 1800, channels: 3 } as const;
  const noise = randomFillSync(Buffer.alloc(raw.width * raw.height * raw.channels));
  const photo = await sharp(noise, { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(AVATAR_BYTES);
  const { size, picture } = await upload(photo, 'image/jpeg');
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
  expect(size).toBeLessThan(200_000);
});

test('a WebP is converted, cut to its middle and not enlarged', async () => {
  const margins = { left: 100, right: 100, background: 'red' };
  const photo = await plain(200, 200, 'blue').extend(margins).webp({ lossless: true }).toBuffer();
  const { picture } = await upload(photo, 'image/webp');
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 200, height: 200 });
  expect((await picture.stats()).channels[0]?.max).toBe(0);
});

test('a transparent PNG that is named as a JPEG stays transparent', async () => {
  const { picture } = await upload(
    await plain(64, 64, 'transparent').png().toBuffer(),
    'image/jpeg',
  );
  expect((await picture.stats()).channels[3]?.max).toBe(0);
});

test('a file that is no picture is refused in words, and closing the picker chooses nothing', async () => {
  await expect(upload(Buffer.from('not a picture'), 'image/png')).rejects.toThrow(
    'couldn’t be opened',
  );
  picked = null;
  expect(await chooseAvatar()).toBeNull();
});
