import { createMiddleware } from 'hono/factory';
import type { Dependencies } from '../dependencies.ts';
import type { Role } from '../enums.ts';
import { findSessionUser, type SessionUser } from '../features/auth/sessions.ts';
import { ApiError } from './errors.ts';

type UserWithRole<AllowedRole extends Role> = SessionUser & { role: AllowedRole };

function hasRole<AllowedRole extends Role>(
  user: SessionUser,
  roles: readonly AllowedRole[],
): user is UserWithRole<AllowedRole> {
  return roles.some((role) => role === user.role);
}

/** Spread into a route: requires a session with one of `roles` and sets `context.var.user`. */
export function allowRoles<AllowedRole extends Role>(
  dependencies: Dependencies,
  roles: readonly AllowedRole[],
) {
  const middleware = createMiddleware<{ Variables: { user: UserWithRole<AllowedRole> } }>(
    async (context, next) => {
      const token = context.req.header('Authorization')?.replace(/^Bearer /i, '');
      const user = token ? await findSessionUser(dependencies, token) : undefined;
      if (!user) throw new ApiError('unauthenticated', 'Session token is missing or invalid');
      if (!hasRole(user, roles)) {
        throw new ApiError('forbidden', `Role ${user.role} is not one of: ${roles.join(', ')}`);
      }
      context.set('user', user);
      await next();
    },
  );
  return { middleware, security: [{ session: [] }], 'x-roles': roles };
}

/** Spread into a route that needs no session. */
export const PUBLIC_ACCESS = { security: [], 'x-roles': ['public'] };
