import { createElement, type ComponentType } from 'react';
import type { Route } from './routes';

/** Entries are functions, so that Metro's inline requires evaluate a screen when it first opens. */
export type RouteTable<Params> = { [Name in keyof Params]: () => ComponentType<Params[Name]> };

export function RouteView<Params>({
  table,
  route,
}: {
  table: RouteTable<Params>;
  route: Route<Params>;
}) {
  // TypeScript cannot correlate the two members of the union; `RouteTable` guarantees the match.
  return createElement(table[route.name]() as ComponentType<object>, route.params as object);
}
