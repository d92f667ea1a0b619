import { usePendingRedemptions } from './usePendingRedemptions';

export function usePendingRedemptionCount(): number {
  return usePendingRedemptions().data?.pages[0]?.totalCount ?? 0;
}
