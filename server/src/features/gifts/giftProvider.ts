export interface GiftProvider {
  /**
   * Returns one code per element of `brands` (gift brand ids), in the same order. `redemptionId`
   * is the idempotency key: a repeated call returns the same codes.
   */
  issue(units: number, brands: string[], redemptionId: string): Promise<string[]>;
}
