import { AVATAR_BYTES, AVATAR_TOO_LARGE, AVATAR_WRONG_KIND } from '@voicematch/protocol';
import sharp from 'sharp';
import { button, expect, openTab, test } from './support';
import { choosePhoto } from './support/photo';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

/** Stored on its side, as a camera does. Upright, it is red above and blue below. */
const cameraPhoto = () =>
  plain(2000, 3000, 'red')
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
const padded = (file) => Buffer.concat([file], AVATAR_BYTES + 1);
const clearPng = () => plain(600, 600, 'transparent').png().toBuffer();

async function openEditor({ page }) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
}

/** Saves a photo, and resolves to the stored avatar's colours near its top and its bottom. */
async function storedColours(server, member, mimeType, file) {
  const { page } = member;
  await openEditor(member);
  const preview = page.locator('img[src^="blob:"]');
  await choosePhoto(page, mimeType, file);
  await expect(preview).toHaveCount(1);
  await button(page, 'Save').click();
  await expect(preview).toHaveCount(0);
  const { profile } = (await member.request('GET /me')).body;
  const stored = await (await fetch(server.url + profile.avatarUrl)).arrayBuffer();
  const pixels = await sharp(stored).raw().toBuffer();
  const colourAt = (row) =>
    [...pixels.subarray((row * 512 + 256) * 3).subarray(0, 3)].map((value) =>
      Math.round(value / 255),
    );
  return [colourAt(50), colourAt(460)];
}

const [RED, BLUE, WHITE] = [
  [1, 0, 0],
  [0, 0, 1],
  [1, 1, 1],
];

test('a large photo, a WebP and a misnamed transparent PNG all become avatars', async ({
  server,
  openMember,
}) => {
  const member = await openMember();
  const save = (mimeType, file) => storedColours(server, member, mimeType, file);
  expect(await save('image/jpeg', padded(await cameraPhoto()))).toEqual([RED, BLUE]);
  expect(await save('image/webp', await plain(90, 60, 'blue').webp().toBuffer())).toEqual([
    BLUE,
    BLUE,
  ]);
  expect(await save('image/jpeg', await clearPng())).toEqual([WHITE, WHITE]);
});

/** As Firefox does to resist fingerprinting: every read of a canvas gives the same stripes. */
function scrambleCanvasReads() {
  const { toBlob } = HTMLCanvasElement.prototype;
  const stripes = (width, height) => {
    const image = new ImageData(width, height);
    image.data.forEach((_, at) => (image.data[at] = at % 4 === 3 ? 255 : ((at % 32) * 73) % 256));
    return image;
  };
  CanvasRenderingContext2D.prototype.getImageData = (_x, _y, width, height) =>
    stripes(width, height);
  HTMLCanvasElement.prototype.toBlob = function (...options) {
    this.getContext('2d').putImageData(stripes(this.width, this.height), 0, 0);
    toBlob.apply(this, options);
  };
}

test('a browser that scrambles its canvas uploads the original, within the limits', async ({
  server,
  openMember,
}) => {
  const member = await openMember(
    {},
    { prepare: (page) => page.addInitScript(scrambleCanvasReads) },
  );
  const save = (mimeType, file) => storedColours(server, member, mimeType, file);
  const photo = await cameraPhoto();
  expect(await save('image/jpeg', photo)).toEqual([RED, BLUE]);
  expect(await save('image/jpeg', await clearPng())).toEqual([WHITE, WHITE]);

  const { page } = member;
  await openEditor(member);
  await choosePhoto(page, 'image/jpeg', padded(photo));
  await expect(page.getByRole('alert')).toHaveText(AVATAR_TOO_LARGE);
  await choosePhoto(page, 'image/webp', await plain(90, 60, 'blue').webp().toBuffer());
  await expect(page.getByRole('alert')).toHaveText(AVATAR_WRONG_KIND);
});
