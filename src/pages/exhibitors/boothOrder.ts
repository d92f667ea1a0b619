import { toSearchKey } from '../../domain/text';

const PADDED_DIGIT_COUNT = 8;

/** Returns a key whose string order is the booth order, B-1. */
function getBoothSortKey(boothNo: string): string {
  return toSearchKey(boothNo)
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'))
    .replace(/-/g, '');
}

export function sortByBooth<Item extends { boothNo: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getBoothSortKey(item.boothNo) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
