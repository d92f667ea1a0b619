import { Command, CommanderError } from 'commander';
import type { Config } from '../config.ts';
import { describeFailure, openDependencies } from '../production.ts';
import { registerAccountCommands } from './commands/accountCommands.ts';
import { registerChatCommands } from './commands/chatCommands.ts';
import type { CommandContext } from './commands/context.ts';
import { registerFairCommands } from './commands/fairCommands.ts';
import { registerGiftCommands } from './commands/giftCommands.ts';
import { registerWorkbookCommands } from './commands/workbookCommands.ts';

/** Runs the command in `args` and returns the exit code. */
export async function runAdminCommand(args: string[], context: CommandContext): Promise<number> {
  const { output } = context;
  const program = new Command('admin')
    .description("Meguri's back office")
    .showHelpAfterError('Add --help to see the usage.')
    .configureOutput({
      writeOut: (text) => output.log(text.trimEnd()),
      writeErr: (text) => output.error(text.trimEnd()),
    })
    .exitOverride();
  registerWorkbookCommands(program, context);
  registerFairCommands(program, context);
  registerAccountCommands(program, context);
  registerGiftCommands(program, context);
  registerChatCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    output.error(`error: ${describeFailure(error)}`);
    return 1;
  }
}

/** Runs this process's command line. Only a command that needs the database reads the config. */
export async function runAdminProcess(
  readConfig: (environment: NodeJS.ProcessEnv) => Config,
): Promise<void> {
  process.exitCode = await runAdminCommand(process.argv.slice(2), {
    input: process.stdin,
    output: console,
    // npm runs a script in the package's directory, and names the user's directory in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    async runWithDependencies(action) {
      const dependencies = await openDependencies(readConfig(process.env), process.stderr);
      try {
        await action(dependencies);
      } finally {
        await dependencies.pool.end();
      }
    },
  });
}
