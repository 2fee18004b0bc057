/** Returns a function that sets `fields` on a simulated server's player, and sends no event. */
export const changePlayer = (playerId: string, fields: object) => (server) =>
  Object.assign(server.state.players.get(playerId), fields);
