import { addDemoActivity } from '../../src/simulated-server/demo/demo-activity';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { AppDriver } from '../support/app-driver';
import type { Scenario } from '../support/scenario';

const REFUSAL = [17, 'Try again later.'] as const;
const ARTIST_COMMANDS = [
  'music/artists/top_tracks',
  'music/artists/artist_tracks',
  'music/artists/artist_albums',
];
const EPISODES_COMMAND = 'music/podcasts/podcast_episodes';

interface DetailScreen {
  stateName: string;
  segment: string;
  itemName: RegExp;
  commands: string[];
}

const DETAIL_SCREENS: DetailScreen[] = [
  {
    stateName: 'artist',
    segment: 'Artists',
    itemName: /^Casa Almendra/,
    commands: ARTIST_COMMANDS,
  },
  {
    stateName: 'podcast',
    segment: 'Podcasts',
    itemName: /^Liner Notes/,
    commands: [EPISODES_COMMAND],
  },
  {
    stateName: 'audiobook',
    segment: 'Audiobooks',
    itemName: /^The Lighthouse Ledger/,
    commands: ['music/item_by_uri'],
  },
];

async function openLibrary(app: AppDriver) {
  startDemoPlayback(app.server);
  await app.signIn();
}

function stubEmptyResults({ server }: AppDriver, commands: string[]) {
  for (const command of commands) server.commands[command] = () => Promise.resolve([]);
}

function createFallbackScenario({
  stateName,
  segment,
  itemName,
  commands,
}: DetailScreen): Scenario {
  return async (app, capture) => {
    // A real server's library list omits an audiobook's chapters.
    for (const item of app.server.state.mediaItems.values()) delete item.metadata.chapters;
    for (const command of commands) app.server.refuseCommand(command, ...REFUSAL);
    const resumeFunctions = commands.map((command) => app.server.suspendCommand(command));
    await openLibrary(app);
    await app.press(segment, 'radio');
    await app.press(itemName);
    await capture(`${stateName}-loading`);
    for (const resumeCommand of resumeFunctions) resumeCommand();
    await capture(`${stateName}-error`, app.findControl('Retry'));
  };
}

/** The loading, error, empty and offline states of the library's pushed screens. */
export const scenarios: Scenario[] = [
  ...DETAIL_SCREENS.map(createFallbackScenario),
  async (app, capture) => {
    stubEmptyResults(app, [...ARTIST_COMMANDS, EPISODES_COMMAND, 'music/albums/album_tracks']);
    await openLibrary(app);
    await app.press(/^Cold Current/);
    await capture('album-empty');
    await app.press('Back');
    await app.press('Artists', 'radio');
    await capture('library-artists');
    await app.press(/^Casa Almendra/);
    await capture('artist-empty');
    await app.press('Back');
    await app.press('Podcasts', 'radio');
    await app.press(/^Liner Notes/);
    await capture('podcast-empty');
  },
  async (app, capture) => {
    addDemoActivity(app.server.state);
    await openLibrary(app);
    await app.press(/^Blue Hour/);
    await app.press('Marlow Vane', 'link');
    await app.press('See all: Top tracks');
    await capture('artist-tracks');
    await app.press('Library', 'tab');
    await app.press('Radio', 'radio');
    await capture('library-radio');
    await app.press('Albums', 'radio');
    app.server.setReachable(false);
    await app.waitForText('Server unreachable');
    await app.press(/^Cold Current/);
    await capture('album-not-saved');
  },
  async (app, capture) => {
    const restoreFolders = app.server.refuseCommand('music/browse', ...REFUSAL);
    await openLibrary(app);
    await app.press('Browse');
    await app.findControl('Retry').waitFor();
    await capture('browse-error');
    restoreFolders();
    await app.press('Retry');
    await app.findControl(/^Home library/).waitFor();
    stubEmptyResults(app, ['music/browse']);
    const resumeFolders = app.server.suspendCommand('music/browse');
    await app.press(/^Home library/);
    await capture('folder-loading');
    resumeFolders();
    await capture('folder-empty');
  },
];
