/** Errors from a provider are logged, so their messages must not contain codes. */
export interface GiftProvider {
  /** How long a caller waits for `issue`. It must be below the app's request timeout of 15 s. */
  readonly timeoutMs: number;

  /**
   * Returns one code per element of `brands` (gift brand ids), in the same order. `redemptionId`
   * is the idempotency key: a repeated call returns the same codes.
   */
  issue(units: number, brands: string[], redemptionId: string): Promise<string[]>;

  /**
   * Returns false if the provider holds codes for `redemptionId`. Otherwise returns true, and every
   * `issue` call for `redemptionId` rejects from then on, including one that is in progress.
   */
  cancel(redemptionId: string): Promise<boolean>;
}

export class OutOfStockError extends Error {
  constructor(readonly brandId: string) {
    super(`Gift brand ${brandId} is out of stock`);
    this.name = 'OutOfStockError';
  }
}
