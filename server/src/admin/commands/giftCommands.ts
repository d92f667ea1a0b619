import type { Command } from 'commander';
import { markRedemptionFailed } from '../../features/gifts/redemptionFailure.ts';
import { listPendingRedemptions } from '../../features/gifts/staffQueries.ts';
import { listGiftStock } from '../../features/gifts/stock.ts';
import { parseId } from './arguments.ts';
import type { CommandContext } from './context.ts';

export function registerGiftCommands(program: Command, context: CommandContext): void {
  const { output, runWithDependencies } = context;

  program
    .command('show-gift-stock')
    .description('count the gift codes of each brand')
    .action(() =>
      runWithDependencies(async ({ pool }) => {
        const brands = await listGiftStock(pool);
        if (brands.length === 0)
          return output.log('No gift brands. Add them with import-workbook.');
        output.table(
          brands.map((brand) => ({
            key: brand.importKey,
            name: brand.name,
            active: brand.active,
            inStock: brand.availableCount,
            issued: brand.allocatedCount,
            pending: brand.pendingCount,
          })),
        );
      }),
    );

  program
    .command('list-pending-redemptions')
    .description('list the redemptions that wait for their gift codes')
    .action(() =>
      runWithDependencies(async ({ pool }) => {
        const { items, nextCursor } = await listPendingRedemptions(pool);
        if (items.length === 0) return output.log('No pending redemptions.');
        output.table(
          items.map(({ reservationNumber, fair, units, redemption }) => ({
            id: redemption?.id,
            fair: fair.date,
            reservation: reservationNumber,
            units,
            reason: redemption?.pendingReason,
          })),
        );
        if (nextCursor) output.log(`More than these ${items.length} are pending.`);
      }),
    );

  program
    .command('fail-redemption')
    .description('mark a pending redemption as failed and return its points')
    .argument('<id>', 'the id that list-pending-redemptions shows', parseId)
    .action((redemptionId: string) =>
      runWithDependencies(async (dependencies) => {
        await markRedemptionFailed(dependencies, redemptionId);
        output.log(`Redemption ${redemptionId} is marked as failed, and its points are returned.`);
      }),
    );
}
