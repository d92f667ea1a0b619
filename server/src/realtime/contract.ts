import type { HttpApp } from '../http/httpApp.ts';
import { ChangeEventSchema } from './events.ts';

/** Adds the socket's events to the OpenAPI document, from which the app's types are generated. */
export function registerSocketContract(app: HttpApp): void {
  app.openAPIRegistry.register('ChangeEvent', ChangeEventSchema);
}
