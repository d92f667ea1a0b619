import type { Dependencies } from '../../dependencies.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';

/** Announces a committed check-in or undo to the seeker and to staff. */
export function dispatchCheckInUpdates(
  dependencies: Dependencies,
  userId: string,
  fairId: string,
): Promise<void> {
  return dispatchUpdates(dependencies, {
    events: [
      { audiences: [`user:${userId}`, 'staff'], event: { type: 'checkIn.changed', fairId } },
      { audiences: [`user:${userId}`], event: { type: 'points.changed', fairId } },
    ],
    pushes: [{ kind: 'points_changed', userId, fairId }],
  });
}
