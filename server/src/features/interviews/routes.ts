import type { Dependencies } from '../../dependencies.ts';
import type { HttpApp } from '../../http/httpApp.ts';

export const registerInterviewRoutes: (app: HttpApp, dependencies: Dependencies) => void = () => {};
