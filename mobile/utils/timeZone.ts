import { isTimeZone } from '@voicematch/protocol';

/** The device's IANA time zone, read afresh because people travel. */
export function deviceTimeZone(): string {
  const named: string | undefined = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (named && isTimeZone(named)) return named;
  // A device that doesn't know its zone says `Etc/Unknown`, or nothing. Its clock still has an
  // offset, and the Etc/GMT names count hours west, as `getTimezoneOffset` does.
  const hoursWest = Math.round(new Date().getTimezoneOffset() / 60);
  return hoursWest === 0 ? 'UTC' : `Etc/GMT${hoursWest > 0 ? '+' : ''}${hoursWest}`;
}
