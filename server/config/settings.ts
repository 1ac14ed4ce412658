import { PLATFORMS, type PlatformName } from '@voicematch/protocol';
import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import { findLanAddress } from './lanAddress';
import { settingsSchema, type Environment } from './settingsSchema';

export type DatabaseAddress = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export interface Settings {
  host: string;
  port: number;
  /** Where phones reach a trial server that listens on every interface. */
  lanAddress?: string;
  database: DatabaseAddress;
  /** Where this server listens for the others on PostgreSQL. */
  cluster: { host?: string; port: number };
  /** Set in production only. */
  publicUrl?: string;
  /** The built web app's folder. */
  webDir?: string;
  /** The script of the switchboard's thread. Without it, the switchboard shares the main one. */
  switchboardScript?: string;
  /** Where the web app is served from while it is being developed. */
  devOrigin?: string;
  operator: { name: string; contact: string };
  /** A folder of Markdown files that replace the shipped legal texts. */
  legalDir?: string;
  /** A file of further words for the content filter. */
  wordListFile?: string;
  /** A file of words that the content filter lets pass. */
  exemptWordsFile?: string;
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
  /** Where metrics are served, if anywhere. */
  metrics?: { host: string; port: number };
}

const SECRET_LENGTH = 16;

/** Mistakes that lie between settings. They are found even when a single value is faulty too. */
function conflicts(env: Environment): string[] {
  const { PUBLIC_URL, TURN_URLS, TURN_SECRET } = env;
  const needed = (name: string, what: string): string | false =>
    !env[name] && `${name} is needed in production: ${what}.`;
  const inProduction = [
    needed('OPERATOR_NAME', 'the terms say who runs the service'),
    needed('OPERATOR_CONTACT', 'the terms and notices say how to reach you'),
    needed('TURN_URLS', 'calls go through your relay'),
    TURN_SECRET &&
      TURN_SECRET.length < SECRET_LENGTH &&
      `TURN_SECRET must be at least ${SECRET_LENGTH} characters long in production.`,
    env.DATABASE_URL === ':memory:' && "DATABASE_URL can't be :memory: in production.",
    env.DEV_ORIGIN && "DEV_ORIGIN can't be set in production.",
  ];
  const inTrial = [
    !TURN_URLS &&
      isIPv6(env.HOST ?? '') &&
      'HOST must be an IPv4 address for the trial relay. For IPv6, set TURN_URLS.',
  ];
  return [
    ...(PUBLIC_URL ? inProduction : inTrial),
    (TURN_URLS || PUBLIC_URL) &&
      !TURN_SECRET &&
      "TURN_SECRET is needed: your relay's shared secret.",
  ].filter((line) => typeof line === 'string');
}

/** Throws an error with one line for each mistake. No line repeats a value, which may be a secret. */
export function readSettings(raw: Environment): Settings {
  const given = Object.fromEntries(
    Object.keys(settingsSchema.shape).map((name) => [name, raw[name]?.trim() || undefined]),
  );
  const { data: env, error } = settingsSchema.safeParse(given);
  const faults = error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`) ?? [];
  const mistakes = new Set([...faults, ...conflicts(given)]);
  if (!env || mistakes.size > 0) throw new Error([...mistakes].join('\n'));

  const url = env.DATABASE_URL;
  const trial = !env.PUBLIC_URL;
  return {
    host: env.HOST,
    port: env.PORT,
    lanAddress: trial && env.HOST === '0.0.0.0' ? (env.LAN_ADDRESS ?? findLanAddress()) : undefined,
    database:
      url && url !== ':memory:'
        ? { kind: 'postgres', url }
        : { kind: 'sqlite', file: url ?? join(env.DATA_DIR, 'voicematch.sqlite') },
    cluster: { host: env.CLUSTER_HOST, port: env.CLUSTER_PORT },
    publicUrl: env.PUBLIC_URL,
    devOrigin: env.DEV_ORIGIN,
    operator: {
      name: env.OPERATOR_NAME ?? 'the operator of this trial server',
      contact: env.OPERATOR_CONTACT ?? 'operator@example.com',
    },
    legalDir: env.LEGAL_DIR,
    wordListFile: env.WORD_LIST_FILE,
    exemptWordsFile: env.EXEMPT_WORDS_FILE,
    signupsPerHour: env.SIGNUPS_PER_HOUR,
    trustProxy: env.TRUST_PROXY,
    testPurchases: env.TEST_PURCHASES ?? trial,
    turnPort: env.TURN_PORT,
    turnUrls: env.TURN_URLS,
    turnSecret: env.TURN_SECRET,
    directFriendCalls: env.DIRECT_FRIEND_CALLS,
    earlyConnect: PLATFORMS.filter((platform) => env.EARLY_CONNECT.includes(platform)),
    logLevel: env.LOG_LEVEL ?? (trial ? 'warn' : 'info'),
    metrics:
      env.METRICS_PORT === undefined
        ? undefined
        : { host: env.METRICS_HOST, port: env.METRICS_PORT },
  };
}
