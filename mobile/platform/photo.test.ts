import { AVATAR_BYTES, AVATAR_TOO_LARGE, AVATAR_WRONG_KIND } from '@voicematch/protocol';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { chooseAvatar } from './photo';

let mockBytes = 0;
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({
    width: 3000,
    height: 4000,
    saveAsync: async () => ({ base64: 'AAAA' }),
  }),
};

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: mockBytes })) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => mockContext },
}));

function pick(mimeType: string, bytes: number) {
  mockBytes = bytes;
  const assets = [{ uri: 'file:///photo', width: 0, height: 0, mimeType }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return chooseAvatar();
}

test('a photo of exactly 5 MB becomes its middle square at 512 px', async () => {
  expect(await pick('image/jpeg', AVATAR_BYTES)).toBe('data:image/jpeg;base64,AAAA');
  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 500,
    width: 3000,
    height: 3000,
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 512 });
});

test('a larger file, or another kind, is refused by name', async () => {
  await expect(pick('image/png', AVATAR_BYTES + 1)).rejects.toThrow(AVATAR_TOO_LARGE);
  await expect(pick('image/gif', 10)).rejects.toThrow(AVATAR_WRONG_KIND);
});

test('closing the picker chooses nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseAvatar()).toBeNull();
});
