import { FAIR } from '../../../test/samples';
import type { Schemas } from '../../api/types';
import { isNearestOfFormat } from './nearestFairs';

function markFairs(...values: Partial<Schemas['Fair']>[]): boolean[] {
  const fairs = values.map((value, index) => ({ ...FAIR, id: `fair-${index}`, ...value }));
  return fairs.map((fair) => isNearestOfFormat(fair, fairs));
}

test('marks the first fair of each format', () => {
  const marks = markFairs({ format: 'general' }, { format: 'general' }, { format: 'engineer' });

  expect(marks).toEqual([true, false, true]);
});

test('skips closed and cancelled fairs', () => {
  const marks = markFairs({ status: 'closed' }, { status: 'cancelled' }, { status: 'scheduled' });

  expect(marks).toEqual([false, false, true]);
});
