import { POINT_RULES } from '../api/constraints';

export const { CHECK_IN_POINTS, INTERVIEW_POINTS, POINTS_PER_GIFT } = POINT_RULES;

export function getGiftProgress(balance: number) {
  const remainder = balance % POINTS_PER_GIFT;
  const missingPoints = POINTS_PER_GIFT - remainder;
  return {
    giftUnitCount: Math.floor(balance / POINTS_PER_GIFT),
    /** The progress toward the next gift, from 0 to 1. */
    fraction: remainder / POINTS_PER_GIFT,
    missingPoints,
    missingInterviewCount: Math.ceil(missingPoints / INTERVIEW_POINTS),
  };
}

/** Groups one brand per unit into one row per brand, in order of first appearance. */
export function countUnitsByBrand<Brand extends { id: string }>(brands: Brand[]) {
  const distinctBrands = new Map(brands.map((brand) => [brand.id, brand]));
  return [...distinctBrands.values()].map((brand) => ({
    brand,
    unitCount: brands.filter(({ id }) => id === brand.id).length,
  }));
}
