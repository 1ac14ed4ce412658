import { Command } from 'commander';
import { readEnvironment } from '../config/envFile';
import { version } from '../config/installation';
import { readSettings, type Settings } from '../config/settings';
import type { MemberCommandName } from './members';

// Each command imports only what it uses, so that the short ones start quickly.

const program = new Command('voicematch')
  .description('The Voice Match server. Settings come from the environment and from ./.env.')
  .version(version)
  .option('--settings <file>', 'read settings from this file instead of ./.env')
  .option('--lan', 'listen on the local network too, for a phone')
  .helpCommand(true)
  .showHelpAfterError('Run "voicematch --help" to see the commands.');

function settings(): Settings {
  const options = program.opts<{ settings?: string; lan?: boolean }>();
  const env = readEnvironment(options.settings);
  return readSettings(options.lan ? { ...env, HOST: '0.0.0.0' } : env);
}

program
  .command('serve', { isDefault: true })
  .description('serve the API, the socket and the web app (the default)')
  .allowExcessArguments()
  .action(async (_options: object, { args }: Command) => {
    // As the default, this command receives every word that names no other.
    if (args.length > 0) program.error(`error: unknown command '${args[0]}'`);
    await (await import('./serve')).serve(settings());
  });

program
  .command('check')
  .description('check the settings and print them, without their secrets')
  .action(async () => console.log((await import('./announce')).describeSettings(settings())));

program
  .command('doctor')
  .description('test what the server depends on, and exit with 1 on a fault')
  .action(async () => {
    if (!(await (await import('./doctor')).runDoctor(settings()))) process.exitCode = 1;
  });

const onMember = (name: MemberCommandName) =>
  async function (this: Command) {
    console.log(await (await import('./members')).runOnMember(name, this.args, settings()));
  };

const moderator = program.command('moderator').description('appoint or remove a moderator');
moderator.command('add <username>').description('appoint one').action(onMember('appoint'));
moderator.command('remove <username>').description('remove one').action(onMember('dismiss'));

program
  .command('ban <username>')
  .description('ban a member, as a moderator would, and print the case number')
  .action(onMember('ban'));

program
  .command('unban <username>')
  .description('lift a ban or a suspension')
  .action(onMember('unban'));

program
  .command('premium <username> <days>')
  .description('give Premium for that many days from now; 0 ends it')
  .action(onMember('premium'));

program
  .command('acceptances <username>')
  .description('print which terms a member accepted, and when')
  .action(onMember('acceptances'));

program
  .command('backup <file>')
  .description('copy the SQLite database to a new file, also while the server runs')
  .action(async (file: string) => {
    const { backUp } = await import('../operations/backup');
    await backUp(settings().database, file);
    console.log(`Backed up to ${file}.`);
  });

program
  .command('restore <file>')
  .description('put a backup in place of the SQLite database; stop the server first')
  .action(async (file: string) => {
    const { restore } = await import('../operations/backup');
    const aside = await restore(settings().database, file);
    console.log(
      `Restored ${file}.${aside ? ` The database that it replaced is in ${aside}.` : ''}`,
    );
  });

program
  .command('move-to-postgres <url>')
  .description('copy the SQLite database into an empty PostgreSQL one; stop the server first')
  .action(async (url: string) => {
    const { moveToPostgres } = await import('../cluster/move');
    const rows = await moveToPostgres(settings().database, url);
    console.log(`Copied ${rows} rows. Now set DATABASE_URL to that address and start the server.`);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
