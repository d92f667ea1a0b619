import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/accounts/routes.ts';
import { registerAuthRoutes } from './features/auth/routes.ts';
import { registerCandidateRoutes } from './features/candidates/routes.ts';
import { registerChatRoutes } from './features/chat/routes.ts';
import { registerCheckInRoutes } from './features/checkIns/routes.ts';
import { registerExhibitRoutes } from './features/exhibits/routes.ts';
import { registerFairRoutes } from './features/fairs/routes.ts';
import { registerSeekerGiftRoutes } from './features/gifts/seekerRoutes.ts';
import { registerStaffGiftRoutes } from './features/gifts/staffRoutes.ts';
import { registerInterviewRoutes } from './features/interviews/routes.ts';
import { registerNotificationRoutes } from './features/notifications/routes.ts';
import { registerPasskeyRoutes } from './features/passkeys/routes.ts';
import { registerPointRoutes } from './features/points/routes.ts';
import { registerProfileRoutes } from './features/profiles/routes.ts';
import { registerReservationRoutes } from './features/reservations/routes.ts';
import { registerHealthRoute } from './http/health.ts';
import { createHttpApp, type HttpApp } from './http/httpApp.ts';
import { registerSocketContract } from './realtime/contract.ts';

export function createApp(dependencies: Dependencies): HttpApp {
  const app = createHttpApp(dependencies);
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });

  registerHealthRoute(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerCandidateRoutes(app, dependencies);
  registerChatRoutes(app, dependencies);
  registerCheckInRoutes(app, dependencies);
  registerExhibitRoutes(app, dependencies);
  registerFairRoutes(app, dependencies);
  registerSeekerGiftRoutes(app, dependencies);
  registerStaffGiftRoutes(app, dependencies);
  registerInterviewRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerPasskeyRoutes(app, dependencies);
  registerPointRoutes(app, dependencies);
  registerProfileRoutes(app, dependencies);
  registerReservationRoutes(app, dependencies);
  registerSocketContract(app);
  return app;
}
