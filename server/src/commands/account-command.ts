import { text } from 'node:stream/consumers';
import { read } from 'read';
import type { z } from 'zod';
import { newPasswordSchema } from '../auth/auth-schemas.js';
import { parseConfig } from '../config.js';
import { createContext, type AppContext } from '../context.js';
import { runCommand } from './run-command.js';

export function parseArgument<Value>(
  name: string,
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `${name}: ${result.error.issues.map(issue => issue.message).join('; ')}`,
    );
  }
  return result.data;
}

async function promptForPassword(): Promise<string> {
  const password = await read({ prompt: 'Password:', silent: true });
  if (
    password !== (await read({ prompt: 'Repeat the password:', silent: true }))
  ) {
    throw new Error('the two passwords differ');
  }
  return password;
}

/** Prompts on a terminal, and otherwise takes the first line of standard input. */
export async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await promptForPassword()
    : (await text(process.stdin)).split(/\r?\n/)[0];
  return parseArgument('password', newPasswordSchema, password);
}

export function runAccountCommand(
  run: (context: AppContext) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const context = createContext(parseConfig(process.env));
    try {
      await run(context);
    } finally {
      await context.database.$client.end();
    }
  });
}
