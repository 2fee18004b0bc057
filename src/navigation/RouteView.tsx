import type { ComponentType } from 'react';
import type { Route } from './routes';

export type RouteTable<Params> = { [Name in keyof Params]: ComponentType<Params[Name]> };

export function RouteView<Params>({
  table,
  route,
}: {
  table: RouteTable<Params>;
  route: Route<Params>;
}) {
  // TypeScript cannot correlate the two members of the union; `RouteTable` guarantees the match.
  const Component = table[route.name] as ComponentType<object>;
  return <Component {...(route.params as object)} />;
}
