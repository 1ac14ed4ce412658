import { deviceTimeZone } from './timeZone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kathmandu', -345, 'Asia/Kathmandu'],
  ['Etc/Unknown', 0, 'UTC'],
  ['Etc/Unknown', 300, 'Etc/GMT+5'],
  [undefined, -540, 'Etc/GMT-9'],
])('a device that says %s, %d minutes west, is in %s', (timeZone, minutesWest, expected) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone } as Intl.ResolvedDateTimeFormatOptions);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesWest);
  expect(deviceTimeZone()).toBe(expected);
});
