import type { GiftProvider } from '../src/features/gifts/giftProvider.ts';
import { generateShortCode } from '../src/tokens/shortCode.ts';

export class FakeGiftProvider implements GiftProvider {
  isFailing = false;
  timeoutMs = 8000;
  readonly codesByRedemptionId = new Map<string, string[]>();
  private readonly cancelledRedemptionIds = new Set<string>();

  async issue(units: number, _brands: string[], redemptionId: string): Promise<string[]> {
    if (this.isFailing) throw new Error('FakeGiftProvider.isFailing is true');
    if (this.cancelledRedemptionIds.has(redemptionId)) {
      throw new Error(`Redemption ${redemptionId} is cancelled`);
    }
    const codes =
      this.codesByRedemptionId.get(redemptionId) ??
      Array.from({ length: units }, () => `${generateShortCode()}-${generateShortCode()}`);
    this.codesByRedemptionId.set(redemptionId, codes);
    return codes;
  }

  async cancel(redemptionId: string): Promise<boolean> {
    if (this.codesByRedemptionId.has(redemptionId)) return false;
    this.cancelledRedemptionIds.add(redemptionId);
    return true;
  }
}
