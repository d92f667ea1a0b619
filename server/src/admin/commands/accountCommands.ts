import type { Command } from 'commander';
import { createAccount, deactivateAccount } from '../accounts.ts';
import { ROLE_CELL } from '../workbook/choiceCells.ts';
import { EMAIL_CELL, KEY_CELL, NAME_CELL } from '../workbook/textCells.ts';
import { createArgumentParser } from './arguments.ts';
import type { CommandContext } from './context.ts';

interface AccountOptions {
  role: 'staff' | 'recruiter';
  name: string;
  company?: string;
}

export function registerAccountCommands(program: Command, context: CommandContext): void {
  const { output, runWithDependencies } = context;
  const parseEmail = createArgumentParser(EMAIL_CELL);

  program
    .command('create-account')
    .description('create a staff or recruiter account, or reactivate one')
    .argument('<email>', 'the address used to sign in', parseEmail)
    .requiredOption('--role <role>', 'staff or recruiter', createArgumentParser(ROLE_CELL))
    .requiredOption('--name <name>', 'the display name', createArgumentParser(NAME_CELL))
    .option('--company <key>', "a recruiter's company key", createArgumentParser(KEY_CELL))
    .action((email: string, { role, name, company }: AccountOptions) =>
      runWithDependencies(async (dependencies) => {
        await createAccount(dependencies, { email, role, displayName: name, companyKey: company });
        output.log(`${email} can now sign in as ${role}.`);
      }),
    );

  program
    .command('deactivate-account')
    .description('sign a staff or recruiter account out and refuse its sign-ins')
    .argument('<email>', "the account's address", parseEmail)
    .action((email: string) =>
      runWithDependencies(async (dependencies) => {
        await deactivateAccount(dependencies, email);
        output.log(`${email} is deactivated.`);
      }),
    );
}
