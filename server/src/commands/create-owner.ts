import { program } from 'commander';
import { newEmailSchema, staffNameSchema } from '../auth/auth-schemas.js';
import { createOwner } from '../staff/operator-accounts.js';
import {
  parseArgument,
  readPassword,
  runAccountCommand,
} from './account-command.js';

const options = program
  .name('create-owner')
  .description('Create an owner account and an unconfigured gym.')
  .requiredOption('--email <email>', "the owner's email address")
  .requiredOption('--name <name>', "the owner's name")
  .option(
    '--add-gym',
    'give an existing account another gym; takes its current password',
  )
  .parse()
  .opts<{ email: string; name: string; addGym?: boolean }>();

await runAccountCommand(async context => {
  const email = parseArgument('--email', newEmailSchema, options.email);
  const displayName = parseArgument('--name', staffNameSchema, options.name);
  const password = await readPassword();
  const { gymId } = await createOwner(context, {
    email,
    displayName,
    password,
    isExistingAccount: options.addGym,
  });
  console.log(
    `${email} is the owner of the new gym ${gymId}. Sign in with the app to set it up.`,
  );
});
