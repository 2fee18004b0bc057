import type { SimulatedServer } from '../../src/simulated-server/create-server';

interface SearchArguments {
  search_query: string;
  providers?: string[];
  library_only?: boolean;
}

/**
 * Routes each search through `intercept`, which can delay it, replace its result or throw.
 * `runSearch` produces the normal result. Returns a function that restores the command.
 */
export function interceptSearch(
  { commands }: SimulatedServer,
  intercept: (args: SearchArguments, runSearch: () => unknown) => unknown,
) {
  const original = commands['music/search'];
  if (!original) throw new Error('The simulated server has no command "music/search".');
  commands['music/search'] = (server, args, connection) =>
    intercept(args as SearchArguments, () => original(server, args, connection));
  return () => void (commands['music/search'] = original);
}

export function delayResult(server: SimulatedServer, delayMs: number, getResult: () => unknown) {
  return new Promise<void>((resolve) => server.schedule(resolve, delayMs)).then(getResult);
}
