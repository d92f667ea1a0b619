import { createContext, use } from 'react';
import type { Schemas } from '../api/types';

export const UserContext = createContext<Schemas['User'] | null>(null);

/** Returns the signed-in user. After a change on the server, update `USER_QUERY_KEY`. */
export function useUser(): Schemas['User'] {
  const user = use(UserContext);
  if (!user) throw new Error('useUser requires a signed-in UserContext provider');
  return user;
}

export function useUserName(): string {
  const { profile, displayName, email } = useUser();
  return profile?.name ?? displayName ?? email;
}
