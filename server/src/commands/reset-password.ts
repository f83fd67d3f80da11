import { program } from 'commander';
import { emailSchema } from '../auth/auth-schemas.js';
import { resetAccountPassword } from '../staff/operator-accounts.js';
import {
  parseArgument,
  readPassword,
  runAccountCommand,
} from './account-command.js';

const options = program
  .name('reset-password')
  .description(
    'Set the password of an account and sign it out of every device.',
  )
  .requiredOption('--email <email>', "the account's email address")
  .parse()
  .opts<{ email: string }>();

await runAccountCommand(async context => {
  const email = parseArgument('--email', emailSchema, options.email);
  await resetAccountPassword(context, email, await readPassword());
  console.log(
    `The password of ${email} is changed, and its devices are signed out.`,
  );
});
