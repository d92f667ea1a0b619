import type { Schemas } from '../../api/types';
import { useUser } from '../../hooks/useUser';

/** Returns the user's side of every conversation. Staff have no chat screens. */
export function useChatRole(): Schemas['ChatRole'] {
  return useUser().role === 'seeker' ? 'seeker' : 'recruiter';
}
