import { countUnitsByBrand, getGiftProgress } from './points';

test('measures the progress toward the next gift', () => {
  expect(getGiftProgress(900)).toEqual({
    giftUnitCount: 1,
    fraction: 0.8,
    missingPoints: 100,
    missingInterviewCount: 1,
  });
});

test('starts the next gift at an exact multiple of 500', () => {
  expect(getGiftProgress(1000)).toMatchObject({ giftUnitCount: 2, missingPoints: 500 });
});

test('counts the units of each brand in order of first appearance', () => {
  expect(countUnitsByBrand([{ id: 'b' }, { id: 'a' }, { id: 'b' }])).toEqual([
    { brand: { id: 'b' }, unitCount: 2 },
    { brand: { id: 'a' }, unitCount: 1 },
  ]);
});
