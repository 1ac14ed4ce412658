import { AVATAR_BYTES, AVATAR_TOO_LARGE, AVATAR_WRONG_KIND } from '@voicematch/protocol';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { changeAccount } from '../../members/accounts';
import { serverForTest } from '../../testing/serverForTest';

const TOO_LARGE_TO_OPEN = 'That photo is too large to open. Choose a smaller copy.';
const draft = { nickname: 'Robin', gender: 'female', bio: '' };
const plain = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

async function setUp() {
  const server = await serverForTest();
  const member = await server.member();
  return {
    server,
    member,
    save: (change: object) => member.request('PUT /me/profile', { ...draft, ...change }),
    upload: (file: Buffer) => member.request('PUT /me/avatar', file),
    download: async (path: string) => sharp(await (await fetch(server.url + path)).bytes()),
  };
}

describe('a profile', () => {
  test('is created tidy, without a type or a photo', async () => {
    const { server, member, save } = await setUp();
    await server.context.db.deleteFrom('profiles').execute();
    const { body } = await save({
      nickname: '  Zoe\u0308   B ',
      bio: 'Tea.\r\n<b>Trains</b>\0 ',
      type: 'INTJ',
    });
    expect(body).toEqual({
      id: member.id,
      nickname: 'Zoë B',
      gender: 'female',
      bio: 'Tea.\n<b>Trains</b>',
      avatarUrl: null,
      type: null,
    });
  });

  test('holds its lengths at their edges, counted in characters', async () => {
    const { save } = await setUp();
    for (const change of [
      { nickname: '春子' },
      { nickname: '🌻'.repeat(20) },
      { bio: '🌻'.repeat(300) },
    ]) {
      expect((await save(change)).body).toMatchObject(change);
    }
    for (const change of [
      { nickname: ' 🌻 ' },
      { nickname: 'a'.repeat(21) },
      { bio: 'あ'.repeat(301) },
      { gender: 'robot' },
    ]) {
      expect((await save(change)).body).toMatchObject({
        code: 'invalid',
        field: Object.keys(change)[0],
      });
    }
  });

  test.each(['nickname', 'bio'])('refuses a listed word in the %s', async (field) => {
    const { member, save } = await setUp();
    const { status, body } = await save({ [field]: 'fuck off' });
    expect([status, body.code, body.field]).toEqual([422, 'filtered', field]);
    expect((await member.request('DELETE /me/avatar')).body).toMatchObject({
      nickname: 'Robin',
      bio: '',
    });
  });

  test('is not written for an account deleted while the request was under way', async () => {
    const { server, member } = await setUp();
    const { db } = server.context;
    await db.updateTable('users').set({ status: 'deleted' }).execute();
    await expect(changeAccount(db, member.id, async () => 'written')).rejects.toMatchObject({
      body: { code: 'unauthorized' },
    });
  });
});

describe('an avatar', () => {
  test('is stored upright at 512 px, without its metadata', async () => {
    const { upload, download } = await setUp();
    const blueLeft = [{ input: await plain(450, 600, 'blue').png().toBuffer(), left: 0, top: 0 }];
    const sideways = await plain(900, 600)
      .composite(blueLeft)
      .withExif({ IFD0: { Artist: 'Real Name' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Real Name')).toBe(true);

    const stored = await download((await upload(sideways)).body.avatarUrl);
    const metadata = await stored.metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
    expect(metadata.exif).toBeUndefined();
    const [red, , blue] = await stored
      .extract({ left: 500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect([red < 30, blue > 220]).toEqual([true, true]);
  });

  test('is white where the upload was transparent', async () => {
    const { upload, download } = await setUp();
    const { body } = await upload(await plain(8, 8, 'transparent').png().toBuffer());
    expect((await (await download(body.avatarUrl)).raw().toBuffer())[0]).toBe(255);
  });

  test('has one live address, even after racing uploads, and none once removed', async () => {
    const { server, member, save, upload } = await setUp();
    const file = await plain(64, 64).png().toBuffer();
    const paths = (await Promise.all([1, 2, 3, 4].map(() => upload(file)))).map(
      ({ body }) => body.avatarUrl,
    );
    const live = async () => {
      const replies = await Promise.all(paths.map((path) => server.request(`GET ${path}`)));
      return paths.filter((_, index) => replies[index].status === 200);
    };
    expect(await live()).toEqual([(await save({})).body.avatarUrl]);
    expect((await member.request('DELETE /me/avatar')).body.avatarUrl).toBeNull();
    expect(await live()).toEqual([]);
  });

  test('may be 5 MB; anything refused is named and leaves the old one', async () => {
    const { save, upload } = await setUp();
    const jpeg = await plain(600, 600).jpeg().toBuffer();
    const { avatarUrl } = (await upload(Buffer.concat([jpeg], AVATAR_BYTES))).body;
    expect(avatarUrl).toMatch(/^\/avatars\//);

    const refused = [
      [Buffer.concat([jpeg], AVATAR_BYTES + 1), AVATAR_TOO_LARGE],
      [await plain(8, 8).gif().toBuffer(), AVATAR_WRONG_KIND],
      [
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
        AVATAR_WRONG_KIND,
      ],
      [Buffer.alloc(0), AVATAR_WRONG_KIND],
      [jpeg.subarray(0, jpeg.length / 2), 'That photo is damaged. Choose another.'],
      [await plain(7100, 7100).png().toBuffer(), 'That photo is over 50 megapixels.'],
      [
        await plain(4200, 4200)
          .toColourspace('rgb16')
          .png({ progressive: true, compressionLevel: 1 })
          .toBuffer(),
        TOO_LARGE_TO_OPEN,
      ],
      [await plain(400_000, 100).png({ compressionLevel: 1 }).toBuffer(), TOO_LARGE_TO_OPEN],
    ] as const;
    for (const [file, message] of refused) expect((await upload(file)).body.message).toBe(message);
    expect((await save({})).body.avatarUrl).toBe(avatarUrl);
  });
});

test('PATCH changes only the fields that it names, and filters them', async () => {
  const member = await (await serverForTest()).member({ nickname: 'Robin', bio: 'I keep bees' });
  const patch = async (body) => (await member.request('PATCH /me/profile', body)).body;
  expect(await patch({ nickname: ' Wren ' })).toMatchObject({
    nickname: 'Wren',
    bio: 'I keep bees',
  });
  expect(await patch({ bio: 'Just fuck off' })).toMatchObject({ code: 'filtered', field: 'bio' });
  expect(await patch({ nickname: 'W' })).toMatchObject({ code: 'invalid', field: 'nickname' });
  expect(await patch({ nickname: 'Admin' })).toMatchObject({ found: 'staff_name' });
  await patch({ bio: '' });
  expect(await patch({})).toMatchObject({ nickname: 'Wren', gender: 'other', bio: '' });
});
