import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    // The form refuses this address before any request.
    await app.submitToken('robin:p@ss/word@music.example.test', app.server.token);
    await capture('add-account-ambiguous-password');
  },
];
