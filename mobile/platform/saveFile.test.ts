import { Directory } from 'expo-file-system';
import { saveFile } from './saveFile';

const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');
const save = () => saveFile('data.json', 'application/json', '{}');

test('the text is written to a new file in the chosen folder', async () => {
  const write = jest.fn();
  const createFile = jest.fn(() => ({ write }));
  pickFolder.mockResolvedValue({ createFile } as unknown as Directory);
  expect(await save()).toBe(true);
  expect(createFile).toHaveBeenCalledWith('data.json', 'application/json');
  expect(write).toHaveBeenCalledWith('{}');
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s is no error',
  async (code) => {
    pickFolder.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
    expect(await save()).toBe(false);
  },
);

test('a folder that refuses the file gets a message that is fit to show', async () => {
  pickFolder.mockRejectedValue(
    Object.assign(new Error('EACCES'), { code: 'ERR_UNABLE_TO_CREATE' }),
  );
  await expect(save()).rejects.toThrow('Try another folder.');
});
