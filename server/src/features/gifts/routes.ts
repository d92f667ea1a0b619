import type { Dependencies } from '../../dependencies.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { registerSeekerGiftRoutes } from './seekerRoutes.ts';
import { registerStaffGiftRoutes } from './staffRoutes.ts';

export function registerGiftRoutes(app: HttpApp, dependencies: Dependencies): void {
  registerSeekerGiftRoutes(app, dependencies);
  registerStaffGiftRoutes(app, dependencies);
}
