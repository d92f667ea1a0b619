export function usePendingRedemptionCount(): number {
  return 0;
}
