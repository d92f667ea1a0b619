import type { Dependencies } from '../../dependencies.ts';
import type { HttpApp } from '../../http/httpApp.ts';

export const registerNotificationRoutes: (
  app: HttpApp,
  dependencies: Dependencies,
) => void = () => {};
