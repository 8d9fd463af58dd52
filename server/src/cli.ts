#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { ROLES } from '@vehicle-cases/domain';
import { Option, program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { failureText } from './commands/failure';

const webFolder = fileURLToPath(new URL('../../dist/web', import.meta.url));

program
  .name('vehicle-cases')
  .description('Fault and damage case handling for vehicle fleets. Settings come from the environment.')
  .version(manifest.version)
  .showHelpAfterError('Add --help to see how it is used.');

// Each command is imported when it is run, so that `serve` never loads the trial.
program
  .command('trial')
  .description('run the whole product on this computer, with a sample fleet (PORT, TRIAL_DIR)')
  .option('--reset', "discard the trial's data and make the sample again", false)
  .action(async ({ reset }) => (await import('./commands/trial')).trial({ reset, webFolder }));

program
  .command('serve')
  .description('run the server (DATABASE_URL, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET)')
  .action(async () => (await import('./commands/serve')).serve({ webFolder }));

program
  .command('create-org')
  .description("make an organisation, and print its id and its first admin's invite code")
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--time-zone <zone>', 'an IANA time zone, such as Europe/Stockholm')
  .action(async (options) => (await import('./commands/create-org')).createOrg(options));

program
  .command('invite')
  .description('print a single-use invite code')
  .requiredOption('--org <id>', "the organisation's id")
  .addOption(new Option('--role <role>', 'the role that it gives').choices(ROLES).makeOptionMandatory())
  .option('--email <address>', 'the only address that can redeem it, whatever its domain')
  .action(async (options) => (await import('./commands/invite')).invite(options));

program
  .command('verify-audit')
  .description('check that nothing in the record has been altered or removed')
  .option('--fingerprint <hash>', 'check only that this fingerprint is part of a sound chain')
  .addOption(
    new Option(
      '--checkpoint <org:size:root>',
      'check its organisation against it, and list the erasures since',
    ).conflicts('fingerprint'),
  )
  .action(async (options) => (await import('./commands/verify-audit')).verifyAudit(options));

program
  .command('erase-again')
  .description('after a restore, repeat the erasures that were made since the backup')
  .argument('<file>', "the servers' log, or any file with its lines about erasures")
  .action(async (file) => (await import('./commands/erase-again')).eraseAgainFrom(file));

try {
  await program.parseAsync();
} catch (error) {
  console.error(failureText(error));
  process.exit(1);
}
