import { delayResult, interceptSearch } from '../../dev/server/search-faults';
import { CommandRefusal } from '../../src/simulated-server/command';
import { STREAMLY_WORK } from '../../src/simulated-server/demo/demo-providers';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    startDemoPlayback(app.server);
    await app.signIn();
    await app.press('Search', 'tab');
    await capture('search-start');
    await app.typeText('Search', 'blue');
    await app.findControl('See all in Library').waitFor();
    await capture('search-results');
    await app.press('See all in Library');
    await capture('search-see-all');
    await app.press('Back');
    await app.press('Artists', 'radio');
    await app.typeText('Search', 'lanterns');
    await app.waitForText('No results');
    await capture('search-no-results');
    await app.page.getByRole('textbox', { name: 'Search' }).press('Enter');
    await app.press('Clear search');
    await capture('search-recent');
    app.server.setReachable(false);
    await app.typeText('Search', 'harbor');
    await app.waitForText('Search needs your server');
    await capture('search-offline');
  },
  async (app, capture) => {
    interceptSearch(app.server, ({ providers = [] }, runSearch) => {
      if (providers.includes(STREAMLY_WORK)) return delayResult(app.server, 20_000, runSearch);
      if (providers[0]?.startsWith('streamly')) throw new CommandRefusal(6, 'Login failed.');
      return runSearch();
    });
    await app.signIn();
    await app.press('Search', 'tab');
    await app.press('Albums', 'radio');
    await app.typeText('Search', 'blue');
    await app.waitForText('Login failed.');
    await capture('search-slow-and-failed');
  },
  async (app, capture) => {
    await app.signIn();
    await app.press('Scenes', 'tab');
    await app.press('New scene');
    await app.press('Choose music');
    await capture('media-picker');
    await app.typeText('Search', 'blue');
    await app.press('See all in Library');
    await capture('media-picker-see-all');
  },
  async (app, capture) => {
    app.server.refuseCommand('music/tracks/library_items', 17, 'Try again later.');
    const resumeTracks = app.server.suspendCommand('music/tracks/library_items');
    await app.signIn();
    await app.press('Scenes', 'tab');
    await app.press('New scene');
    await app.press('Choose music');
    await capture('media-picker-loading');
    resumeTracks();
    await app.findControl('Retry').waitFor();
    await capture('media-picker-error');
  },
];
