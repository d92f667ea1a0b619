import type { Schemas } from '../../api/types';

type Fair = Schemas['Fair'];

/** Tells whether `fair` is the first of its format in `fairs` that is still to be held. */
export function isNearestOfFormat(fair: Fair, fairs: Fair[]): boolean {
  const nearestFair = fairs.find(
    ({ format, status }) => format === fair.format && (status === 'scheduled' || status === 'open'),
  );
  return nearestFair?.id === fair.id;
}
