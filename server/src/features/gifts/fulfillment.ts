import type { Dependencies } from '../../dependencies.ts';
import { OutOfStockError, type GiftProvider } from './giftProvider.ts';
import {
  getRedemption,
  saveIssuedCodes,
  saveProviderFailure,
  type ProviderFailure,
  type RedemptionRow,
} from './redemptionQueries.ts';
import type { StaffExit } from './schemas.ts';
import { getStaffExit } from './staffQueries.ts';
import { dispatchExitUpdates } from './updates.ts';

class ProviderTimeoutError extends Error {}

async function requestCodes(
  provider: GiftProvider,
  { id, units, brands }: RedemptionRow,
): Promise<string[]> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new ProviderTimeoutError(`No response within ${provider.timeoutMs} ms`);
    timer = setTimeout(reject, provider.timeoutMs, error);
  });
  try {
    const codes = await Promise.race([provider.issue(units, brands, id), timeout]);
    if (codes.length !== units) {
      throw new Error(`Expected ${units} codes but received ${codes.length}`);
    }
    return codes;
  } finally {
    clearTimeout(timer);
  }
}

function classifyFailure(error: unknown): ProviderFailure {
  if (error instanceof OutOfStockError) {
    return { pendingReason: 'out_of_stock', outOfStockBrandId: error.brandId };
  }
  return { pendingReason: error instanceof ProviderTimeoutError ? 'timeout' : 'provider_error' };
}

/**
 * Requests the codes of a pending redemption, and leaves it pending if that fails. It holds no lock:
 * the provider returns the same codes to concurrent and repeated calls.
 */
export async function fulfillRedemption(
  dependencies: Dependencies,
  redemptionId: string,
): Promise<StaffExit> {
  const { pool, clock, logger, giftProvider } = dependencies;
  const redemption = await getRedemption(pool, redemptionId);

  if (redemption.status === 'pending') {
    let wasDelayed = false;
    try {
      const codes = await requestCodes(giftProvider, redemption);
      wasDelayed = await saveIssuedCodes(pool, redemptionId, codes, clock.now());
    } catch (err) {
      logger.warn({ err, redemptionId }, 'Redemption stays pending');
      await saveProviderFailure(pool, redemptionId, classifyFailure(err));
    }
    // The seeker has probably left by the time that delayed codes arrive.
    await dispatchExitUpdates(dependencies, redemption, { hasPush: wasDelayed });
  }
  return getStaffExit(pool, redemption.exitRequestId);
}
