import { useState } from 'react';
import type { Schemas } from '../../api/types';

export type BrandSelection = ReturnType<typeof useBrandSelection>;

/** Holds one brand per unit. Choices that stay valid survive a change of the units or brands. */
export function useBrandSelection(
  { giftUnitCount, activeBrands }: Pick<Schemas['ExitState'], 'giftUnitCount' | 'activeBrands'>,
  initialBrandIds: string[] = [],
) {
  const [brandIdByUnit, setBrandIdByUnit] = useState<Record<number, string>>(initialBrandIds);
  const unitBrands = Array.from({ length: giftUnitCount }, (_value, unitIndex) =>
    activeBrands.find(({ id }) => id === brandIdByUnit[unitIndex]),
  );
  const brandIds = unitBrands.flatMap((brand) => brand?.id ?? []);

  return {
    activeBrands,
    unitBrands,
    brandIds,
    missingCount: giftUnitCount - brandIds.length,
    selectBrand: (unitIndex: number, brandId: string) =>
      setBrandIdByUnit((current) => ({ ...current, [unitIndex]: brandId })),
  };
}
