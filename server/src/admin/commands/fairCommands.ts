import { createInterface } from 'node:readline';
import type { Command } from 'commander';
import { changeFairStatus, countActiveReservations } from '../../features/fairs/lifecycle.ts';
import { normalizeWidth } from '../../text/normalize.ts';
import { getJapanDate } from '../../time/japanTime.ts';
import { getFair, listFairs, type ListedFair } from '../fairs.ts';
import { createFairArgument } from './arguments.ts';
import type { CommandContext } from './context.ts';

const YES_DESCRIPTION = 'do not ask for confirmation';

function describeFair({ key, date, venue }: ListedFair): string {
  return `${key} (${date}, ${venue})`;
}

/** Throws unless the next input line is "yes". */
async function requireConfirmation({ input, output }: CommandContext): Promise<void> {
  output.log('This cannot be undone. Type "yes" to continue:');
  const lines = createInterface({ input });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!/^(y|yes|はい)$/i.test(normalizeWidth(answer).trim())) {
    throw new Error('Not confirmed, so nothing was changed');
  }
}

export function registerFairCommands(program: Command, context: CommandContext): void {
  const { output, runWithDependencies } = context;

  program
    .command('list-fairs')
    .description('list all fairs with their status and reservations')
    .action(() =>
      runWithDependencies(async ({ pool }) => {
        const fairs = await listFairs(pool);
        if (fairs.length === 0) return output.log('No fairs. Add one with import-workbook.');
        output.table(fairs, [
          'key',
          'date',
          'format',
          'status',
          'venue',
          'reservations',
          'checkIns',
        ]);
      }),
    );

  for (const { name, status, description } of [
    { name: 'open-fair', status: 'open', description: 'open a fair, which ends reservations' },
    { name: 'close-fair', status: 'closed', description: 'close a fair, which ends check-ins' },
  ] as const) {
    program
      .command(name)
      .description(`${description}; asks first before the fair's date`)
      .addArgument(createFairArgument())
      .option('--yes', YES_DESCRIPTION)
      .action((fairKey: string, { yes: isConfirmed }: { yes?: boolean }) =>
        runWithDependencies(async (dependencies) => {
          const fair = await getFair(dependencies.pool, fairKey);
          if (fair.date > getJapanDate(dependencies.clock.now()) && !isConfirmed) {
            output.log(`The date of ${describeFair(fair)} has not come yet.`);
            await requireConfirmation(context);
          }
          await changeFairStatus(dependencies, fair.id, status);
          output.log(`${describeFair(fair)} is ${status}.`);
        }),
      );
  }

  program
    .command('cancel-fair')
    .description('cancel a fair and its reservations, and notify their holders; asks first')
    .addArgument(createFairArgument())
    .option('--yes', YES_DESCRIPTION)
    .action((fairKey: string, { yes: isConfirmed }: { yes?: boolean }) =>
      runWithDependencies(async (dependencies) => {
        const fair = await getFair(dependencies.pool, fairKey);
        const reservationCount = await countActiveReservations(dependencies.pool, fair.id);
        output.log(
          `Reservations that cancelling ${describeFair(fair)} affects: ${reservationCount}`,
        );
        if (!isConfirmed) await requireConfirmation(context);
        await changeFairStatus(dependencies, fair.id, 'cancelled');
        output.log(`${describeFair(fair)} is cancelled.`);
      }),
    );
}
