import { PLATFORMS, type PlatformName } from '@voicematch/protocol';
import { join } from 'node:path';
import type { DatabaseAddress } from '../db/storage';

export interface Settings {
  host: string;
  port: number;
  database: DatabaseAddress;
  /** Set in production only. */
  publicUrl?: string;
  /** The built web app's folder. */
  webDir?: string;
  operator: { name: string; contact: string };
  /** A folder of Markdown files that replace the shipped legal texts. */
  legalDir?: string;
  /** A file of further words for the content filter. */
  wordListFile?: string;
  signupsPerHour: number;
  trustProxy: string[];
  testPurchases: boolean;
  /** The trial relay's port. */
  turnPort: number;
  /** The addresses of the operator's relay. When set, the trial relay is not started. */
  turnUrls?: string[];
  turnSecret?: string;
  directFriendCalls: boolean;
  earlyConnect: readonly PlatformName[];
  logLevel: string;
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const url = env.DATABASE_URL;
  const file = url ?? join(env.DATA_DIR ?? 'data', 'voicematch.sqlite');
  return {
    host: '127.0.0.1',
    port: Number(env.PORT ?? 4000),
    database: url?.startsWith('postgres') ? { kind: 'postgres', url } : { kind: 'sqlite', file },
    publicUrl: env.PUBLIC_URL,
    operator: {
      name: env.OPERATOR_NAME ?? 'the operator of this trial server',
      contact: env.OPERATOR_CONTACT ?? 'operator@example.com',
    },
    legalDir: env.LEGAL_DIR,
    wordListFile: env.WORD_LIST_FILE,
    signupsPerHour: Number(env.SIGNUPS_PER_HOUR ?? 30),
    trustProxy: env.TRUST_PROXY?.split(',') ?? [],
    testPurchases: !env.PUBLIC_URL,
    turnPort: Number(env.TURN_PORT ?? 3478),
    turnUrls: env.TURN_URLS?.split(','),
    turnSecret: env.TURN_SECRET,
    directFriendCalls: false,
    earlyConnect: PLATFORMS,
    logLevel: env.LOG_LEVEL ?? 'warn',
  };
}
