import { dirname } from 'node:path';
import { commandUnderTest } from '../server/testing/commandLine';
import { bundleServer } from './bundleServer';

/** Vitest's global set-up. A bundle starts several times sooner than the source does. */
export const setup = (): Promise<void> => bundleServer(dirname(commandUnderTest));
