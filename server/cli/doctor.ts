import type { Settings } from '../config/settings';
import { checkRelay } from './doctorRelay';
import { checkDatabase, checkDisk } from './doctorStorage';
import type { Check } from './doctorTypes';

const CHECKS: Check[] = [checkRelay, checkDatabase, checkDisk];

/** Runs every check and prints a line for each finding. Resolves to whether all is well. */
export async function runDoctor(settings: Settings): Promise<boolean> {
  const findings = (await Promise.all(CHECKS.map((check) => check(settings)))).flat();
  for (const { subject, ok, detail } of findings)
    console.log(`${ok ? 'ok   ' : 'FAULT'}  ${subject}: ${detail}.`);
  return findings.every(({ ok }) => ok);
}
