import type { Session } from './session';

/**
 * Returns a getter for a service that exists once per session. `createService` runs on first use
 * and registers its cleanup with `session.onDispose`.
 */
export function defineSessionService<Service extends object, Dependencies extends unknown[]>(
  createService: (session: Session, ...dependencies: Dependencies) => Service,
): (session: Session, ...dependencies: Dependencies) => Service {
  const services = new WeakMap<Session, Service>();
  return (session, ...dependencies) => {
    const service = services.get(session) ?? createService(session, ...dependencies);
    services.set(session, service);
    return service;
  };
}
