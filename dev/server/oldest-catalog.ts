import {
  getRecommendedItems,
  listRecommendations,
} from '../../src/simulated-server/commands/browse';
import { favoriteCommands } from '../../src/simulated-server/commands/favorites';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import type { ServerContext } from '../../src/simulated-server/server-context';
import { getMediaItem } from '../../src/simulated-server/server-state';

const NEWER_COMMANDS = [
  'music/albums/letter_index',
  'music/artists/letter_index',
  'music/tracks/letter_index',
  'music/artists/top_tracks',
  'music/favorites/set_item',
  'music/recommendations/items',
];

/** 2.7 reports a favorite as an update of the whole item, whose `favorite` is never null. */
function translateFavoriteEvents(server: ServerContext): ServerContext {
  return {
    ...server,
    emitEvent(event, uri, data) {
      if (event !== 'favorite_updated' || uri === null) {
        server.emitEvent(event, uri, data);
        return;
      }
      const item = getMediaItem(server.state, uri);
      server.emitEvent('media_item_updated', uri, { ...item, favorite: item.favorite ?? false });
    },
  };
}

/** Makes the catalog commands of `server` answer like 2.7.0. */
export function emulateOldestCatalog(server: SimulatedServer) {
  for (const [name, command] of Object.entries(favoriteCommands)) {
    server.commands[name] = (context, args, connection) =>
      command(translateFavoriteEvents(context), args, connection);
  }
  server.commands['music/recommendations'] = ({ state }) =>
    listRecommendations().map((row) => ({
      ...row,
      items: getRecommendedItems(state, row.item_id),
    }));
  for (const name of NEWER_COMMANDS) Reflect.deleteProperty(server.commands, name);
}
