import { PLATFORMS } from '@voicematch/protocol';
import { statSync } from 'node:fs';
import { isIP } from 'node:net';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

// Each message follows its setting's name.

const text = z.string();
const lowered = text.toLowerCase();

function whole(max: number, error: string): z.ZodType<number, string> {
  return text.refine((value) => /^\d+$/.test(value) && +value <= max, error).transform(Number);
}

function listOf<Item extends z.ZodType<unknown, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], string> {
  return lowered
    .transform((value) => value.split(/[\s,;]+/).filter(Boolean) as z.input<Item>[])
    .pipe(z.array(item).min(1, 'must name at least one.'));
}

function origin(protocol: string, error: string): z.ZodType<string, string> {
  const isBare = (value: string): boolean => {
    const url = URL.parse(value);
    return url?.protocol === protocol && url.href === `${url.origin}/`;
  };
  return text.refine(isBare, error).transform((value) => new URL(value).origin);
}

const port = whole(65535, 'must be a port number, from 0 to 65535.');
const flag = z.stringbool({ error: 'must be true or false.' });
const host = lowered
  .transform((value) => (value === 'localhost' ? '127.0.0.1' : value))
  .refine(isIP, 'must be an IP address of this machine, such as 127.0.0.1.');
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8, or "loopback".',
);
const relayUrl = text.regex(
  /^turns?:([a-z\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/,
  'must list addresses such as turn:relay.example.com:3478?transport=udp, with no "//".',
);
const stat = (path: string): ReturnType<typeof statSync> =>
  statSync(path, { throwIfNoEntry: false });
const file = text.refine((path) => stat(path)?.isFile(), 'must name a file that exists.');

export const settingsSchema = z.object({
  PUBLIC_URL: origin(
    'https:',
    'must be an https:// address with no path, such as https://voice.example.com.',
  ).optional(),
  HOST: host.default('127.0.0.1'),
  PORT: port.default(4000),
  LAN_ADDRESS: z.ipv4('must be an IPv4 address, such as 192.168.1.20.').optional(),
  TRUST_PROXY: listOf(proxy).default([]),
  DEV_ORIGIN: origin('http:', 'must be an address such as http://localhost:8081.').optional(),

  DATA_DIR: text.default('data'),
  DATABASE_URL: text
    .refine(
      (value) => value === ':memory:' || (/^postgres(ql)?:\/\//.test(value) && URL.canParse(value)),
      'must be :memory: or an address such as postgres://user:password@host/database.',
    )
    .optional(),
  CLUSTER_HOST: host
    .refine(
      (value) => !['0.0.0.0', '::'].includes(value),
      'must be the one address at which the other servers reach this one.',
    )
    .optional(),
  CLUSTER_PORT: port.default(0),

  TURN_PORT: port.default(3478),
  TURN_URLS: listOf(relayUrl).optional(),
  TURN_SECRET: text.optional(),
  DIRECT_FRIEND_CALLS: flag.default(false),
  EARLY_CONNECT: listOf(
    z.enum([...PLATFORMS, 'none'], `must list some of ${PLATFORMS.join(', ')}, or be "none".`),
  ).default([...PLATFORMS]),

  OPERATOR_NAME: text.optional(),
  OPERATOR_CONTACT: text.optional(),
  LEGAL_DIR: text
    .refine((path) => stat(path)?.isDirectory(), 'must name a folder that exists.')
    .optional(),
  WORD_LIST_FILE: file.optional(),
  EXEMPT_WORDS_FILE: file.optional(),
  SIGNUPS_PER_HOUR: whole(1e9, 'must be a whole number, in plain digits.').default(30),
  TEST_PURCHASES: flag.optional(),

  LOG_LEVEL: lowered
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent.',
      ),
    )
    .optional(),
  METRICS_HOST: host.default('127.0.0.1'),
  METRICS_PORT: port.optional(),
});
