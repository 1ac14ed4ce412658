import type { Handshake } from '@voicematch/protocol';
import { readSettings, type Settings } from '../config/settings';
import type { Context } from '../features/context';
import { startServer, type RunningServer } from '../server';
import { commandUnderTest, switchboardOf } from './commandLine';
import { requestAt, type Reply, type Sent } from './request';
import { seedMember, type Seeded, type Traits } from './seed';
import { createTestClock, type TestClock } from './testClock';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { TestSocket } from './testSocket';

export interface TestServerOptions {
  /** Settings, as an operator would give them. */
  env?: Record<string, string>;
  /** Settings, past the checks. */
  settings?: Partial<Settings>;
  /** By default, one that keeps real time between jumps. */
  clock?: TestClock;
}

export interface TestMember extends Seeded {
  /** For example `request('POST /posts', {kind: 'post', text: 'Hello'})`. */
  request(route: string, body?: unknown): Promise<Reply>;
  connect(auth?: Partial<Handshake>): Promise<TestSocket>;
}

/** The real server, on free ports and a database of its own. */
export class TestServer {
  readonly #sockets: TestSocket[] = [];

  private constructor(
    public running: RunningServer,
    readonly clock: TestClock,
    readonly database: TestDatabase,
    private readonly options: TestServerOptions,
  ) {}

  static async start(options: TestServerOptions = {}): Promise<TestServer> {
    const { clock = createTestClock() } = options;
    const database = await createTestDatabase();
    const running = await startServer(settingsFor(database, options), clock);
    return new TestServer(running, clock, database, options);
  }

  get url(): string {
    return `http://127.0.0.1:${this.running.port}`;
  }

  get context(): Context {
    return this.running.context;
  }

  request(route: string, sent?: Sent): Promise<Reply> {
    return requestAt(this.url, route, sent);
  }

  async connect(auth: Partial<Handshake>): Promise<TestSocket> {
    const socket = await TestSocket.connect(this.url, auth);
    this.#sockets.push(socket);
    return socket;
  }

  /** A registered member with a profile and a type. */
  async member(traits?: Traits): Promise<TestMember> {
    const seeded = await seedMember(this.context, traits);
    const { token } = seeded;
    return {
      ...seeded,
      request: (route, body) => this.request(route, { token, body }),
      connect: (auth) => this.connect({ token, ...auth }),
    };
  }

  /** Stops, and starts again on the same ports and database, perhaps with other settings. */
  async restart(env: Record<string, string> = {}): Promise<void> {
    const { port, turnPort = 0 } = this.running;
    await this.running.close();
    const options = { ...this.options, env: { ...this.options.env, ...env } };
    this.running = await startServer(
      { ...settingsFor(this.database, options), port, turnPort },
      this.clock,
    );
  }

  async close(): Promise<void> {
    for (const socket of this.#sockets) socket.close();
    await this.running.close();
    await this.database.drop();
  }
}

function settingsFor(database: TestDatabase, { env, settings }: TestServerOptions): Settings {
  const free = { PORT: '0', TURN_PORT: '0', LOG_LEVEL: 'error' };
  const switchboardScript = switchboardOf(commandUnderTest);
  return { ...readSettings({ ...free, ...database.env, ...env }), switchboardScript, ...settings };
}
