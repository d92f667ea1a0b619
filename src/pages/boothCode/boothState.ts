import type { Schemas } from '../../api/types';

type Exhibit = Schemas['CompanyExhibit'];

/** Returns whether an exhibit of today can show its code, or else the reason why it cannot. */
export function getBoothState({ fair, isVisible }: Exhibit) {
  if (fair.status === 'closed' || fair.status === 'cancelled') return fair.status;
  return isVisible ? 'active' : 'unpublished';
}

/** Returns the exhibit of `selectedFairId`, or else the first active one, or else the first one. */
export function selectBooth(exhibits: Exhibit[], selectedFairId?: string): Exhibit | undefined {
  return (
    exhibits.find(({ fair }) => fair.id === selectedFairId) ??
    exhibits.find((exhibit) => getBoothState(exhibit) === 'active') ??
    exhibits[0]
  );
}
