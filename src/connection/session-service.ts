import type { Session } from './session';

/**
 * Returns a getter for a service that exists once per session. `createService` runs on first use
 * and registers its cleanup with `session.onDispose`.
 */
export function defineSessionService<Service extends object>(
  createService: (session: Session) => Service,
): (session: Session) => Service {
  const services = new WeakMap<Session, Service>();
  return (session) => {
    const service = services.get(session) ?? createService(session);
    services.set(session, service);
    return service;
  };
}
