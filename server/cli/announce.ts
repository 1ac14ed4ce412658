import { resolve } from 'node:path';
import type { DatabaseAddress, Settings } from '../config/settings';
import { describeTerms } from '../filter/termFile';

function describeDatabase(database: DatabaseAddress): string {
  if (database.kind === 'sqlite') {
    return database.file === ':memory:' ? 'memory, until the server stops' : resolve(database.file);
  }
  const { host, pathname } = new URL(database.url);
  return `PostgreSQL at ${host}${pathname}`;
}

/** What a trial server says once it listens. */
export function welcome(settings: Settings, port: number): string {
  const { host, lanAddress, webDir, devOrigin, database } = settings;
  const here = ['127.0.0.1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  const url = `http://${here.includes(':') ? `[${here}]` : here}:${port}`;
  const tryIt = [
    'To try a call:',
    `  1. Open ${devOrigin ?? url}, make up a username and a password, and take the quiz.`,
    '  2. Open the same address in a private window, and do the same under another name.',
    '  3. Press Start in both windows, then Call. Headphones keep the echo away.',
  ];
  return [
    '',
    `Voice Match is running at ${url}`,
    ...(lanAddress
      ? [`On the local network, for the phone app: http://${lanAddress}:${port}`]
      : []),
    '',
    ...(webDir || devOrigin ? tryIt : ['The web app is not built. "npm start" builds it.']),
    '',
    `This is a trial server. Its data is in ${describeDatabase(database)}. Ctrl-C stops it.`,
  ].join('\n');
}

/** Throws if a word file has a line that would stop the server from starting. */
export function describeSettings(settings: Settings): string {
  const wordFiles = [settings.wordListFile, settings.exemptWordsFile].flatMap((file) =>
    file ? describeTerms(file) : [],
  );
  const { turnSecret, database, ...shown } = settings;
  const mode = settings.publicUrl ? 'production' : 'a trial';
  const listing = JSON.stringify({ database: describeDatabase(database), ...shown }, null, 2);
  return [
    `These settings are complete and well formed for ${mode}.`,
    listing,
    ...wordFiles,
    'The relay, the database and the disk were not tried. "voicematch doctor" tests those.',
  ].join('\n');
}

/** Turns a failure to listen into one line that names the setting. Other errors pass through. */
export function explainListenFailure(error: unknown, settings: Settings): unknown {
  const { code, syscall, port, address } = error as Record<string, unknown>;
  if (syscall !== 'listen' && syscall !== 'bind') return error;
  const metrics = syscall === 'listen' && port !== undefined && port === settings.metrics?.port;
  const prefix = syscall === 'bind' ? 'TURN_' : metrics ? 'METRICS_' : '';
  const advice = `set ${prefix}PORT to another port`;
  if (code === 'EADDRINUSE') {
    return new Error(`Port ${port} is already in use. Stop what is using it, or ${advice}.`);
  }
  if (code === 'EACCES') return new Error(`This user may not listen on port ${port}: ${advice}.`);
  if (code === 'EADDRNOTAVAIL') {
    return new Error(`${metrics ? prefix : ''}HOST: ${address} is not an address of this machine.`);
  }
  return error;
}
