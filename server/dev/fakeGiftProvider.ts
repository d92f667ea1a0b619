import type { GiftProvider } from '../src/features/gifts/giftProvider.ts';
import { generateShortCode } from '../src/tokens/shortCode.ts';

export class FakeGiftProvider implements GiftProvider {
  isFailing = false;
  private readonly codesByRedemptionId = new Map<string, string[]>();

  async issue(units: number, _brands: string[], redemptionId: string): Promise<string[]> {
    if (this.isFailing) throw new Error('FakeGiftProvider.isFailing is true');
    const codes =
      this.codesByRedemptionId.get(redemptionId) ??
      Array.from({ length: units }, () => `${generateShortCode()}-${generateShortCode()}`);
    this.codesByRedemptionId.set(redemptionId, codes);
    return codes;
  }
}
