import type { Dependencies } from '../../dependencies.ts';
import type { HttpApp } from '../../http/httpApp.ts';

export const registerProfileRoutes: (app: HttpApp, dependencies: Dependencies) => void = () => {};
