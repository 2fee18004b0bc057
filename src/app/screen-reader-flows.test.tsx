import { serveLargeLibrary } from '../../dev/server/large-library';
import { startQueue } from '../../dev/server/playback-scenarios';
import { findControlDefects } from '../../tests/support/accessibility-audit';
import { launchHubApp } from '../../tests/support/hub-driver';
import { advanceFrames } from '../../tests/support/library-driver';
import { addServer, advanceTime, launchApp, SERVER_URL } from '../../tests/support/render-app';
import {
  activateControl,
  adjustSlider,
  enableScreenReader,
  enterText,
  findElement,
  getActionLabels,
  getFocusedName,
  getNames,
  launchPlayingWithScreenReader,
  launchWithScreenReader,
  performAction,
} from '../../tests/support/screen-reader';
import { decodeAutomation } from '../home-assistant/alarm-automation';
import { getPlaylistTracks } from '../simulated-server/catalog';

async function signIn(address: string, password = 'listener-password') {
  await activateControl('Add server');
  await enterText('Address', address);
  await enterText('Username', 'listener');
  await enterText('Password', password);
  await activateControl('Test');
  await advanceTime(1000);
}

async function chooseMusic(name: string) {
  await activateControl('Choose music');
  await enterText('Search', name);
  await activateControl(new RegExp(`^${name} Album`));
}

describe('accounts', () => {
  const OTHER_URL = 'http://192.168.1.21:8095';

  async function launchWelcome() {
    const { platform } = await launchApp();
    addServer(platform);
    return { platform, announcements: enableScreenReader(platform) };
  }

  /** The account of `OTHER_URL` is the active one. */
  async function openTwoAccounts() {
    const app = await launchPlayingWithScreenReader();
    addServer(app.platform, OTHER_URL, { serverId: 'other' }).state.info.name = 'Cabin';
    await activateControl('Settings', 'tab');
    await activateControl('Accounts');
    await signIn(OTHER_URL);
    await activateControl('Settings', 'tab');
    await activateControl('Accounts');
    return app.services.accounts.store;
  }

  test('signing in ends with the focus on the library', async () => {
    const { platform } = await launchWelcome();
    await signIn(SERVER_URL);
    expect(getFocusedName(platform)).toBe('Library');
  });

  test('a wrong password is announced', async () => {
    const { announcements } = await launchWelcome();
    await signIn(SERVER_URL, 'wrong-password');
    expect(announcements).toEqual([expect.stringMatching(/password/)]);
  });

  test('another account can be chosen', async () => {
    const store = await openTwoAccounts();
    await activateControl(/192\.168\.1\.20/, 'radio');
    expect(store.getState().session!.serverId).toBe('test-server');
  });

  test('an account can be deleted', async () => {
    const store = await openTwoAccounts();
    await activateControl('Delete Cabin');
    await activateControl(/^Delete/);
    expect(store.getState().accounts).toMatchObject([{ serverId: 'test-server' }]);
  });

  test('a lost connection is announced', async () => {
    const { server, announcements } = await launchPlayingWithScreenReader();
    server.setReachable(false);
    await advanceTime();
    expect(announcements).toEqual([expect.stringMatching(/^Server unreachable\. /)]);
  });
});

describe('finding music', () => {
  test('an album can be opened and played', async () => {
    const { getPlayer } = await launchPlayingWithScreenReader(
      /^Cold Current/,
      'Play in Kitchen + 1',
    );
    expect(getPlayer('kitchen').current_media).toMatchObject({ album: 'Cold Current' });
  });

  test("a cover's menu is an action", async () => {
    const { announcements } = await launchPlayingWithScreenReader();
    await performAction(/^Cold Current/, 'More options');
    await activateControl('Play next');
    expect(announcements).toEqual(['Playing next. Kitchen + 1']);
  });

  test('the index bar jumps to the next letter', async () => {
    await launchWithScreenReader((server) => serveLargeLibrary(server, { trackCount: 5000 }));
    await activateControl('Tracks', 'radio');
    await adjustSlider('Jump in list', 'increment');
    await advanceFrames();
    expect(getNames('button')).toContainEqual(expect.stringMatching(/^More options for B/));
  });

  test('a list that fails to load is announced', async () => {
    const { server, announcements } = await launchPlayingWithScreenReader();
    server.refuseCommand('music/albums/album_tracks', 17, 'Busy.');
    await activateControl(/^Cold Current/);
    expect(announcements).toEqual([expect.stringMatching(/^Couldn’t load .*\. Busy\.$/)]);
  });

  describe('by search', () => {
    async function searchFor(query: string) {
      const app = await launchPlayingWithScreenReader();
      await activateControl('Search', 'tab');
      await enterText('Search', query);
      return app;
    }

    test('a hit can be played', async () => {
      const { getPlayer } = await searchFor('lanterns');
      await activateControl(/^Lanterns Track/);
      expect(getPlayer('kitchen').current_media).toMatchObject({ title: 'Lanterns' });
    });

    test.each([
      ['herons', '1 result'],
      ['zzz', 'No results'],
    ])('the outcome for "%s" is announced', async (query, expectedMessage) => {
      const { announcements } = await searchFor(query);
      expect(announcements).toEqual([expectedMessage]);
    });

    test('a service that fails is announced', async () => {
      const { server, announcements } = await searchFor('');
      server.refuseCommand('music/search', 17, 'Busy.');
      await enterText('Search', 'herons');
      expect(announcements).toEqual([expect.stringContaining('Couldn’t search Streamly Work')]);
    });
  });
});

describe('the player', () => {
  test('the position moves by 10 s', async () => {
    const { server } = await launchPlayingWithScreenReader('Open player', 'Pause');
    const queue = server.state.queues.get('kitchen')!;
    const expectedSeconds = Math.floor(queue.elapsedSeconds) + 10;
    await adjustSlider('Position', 'increment');
    expect(queue.elapsedSeconds).toBe(expectedSeconds);
  });

  test('the volume moves by one step', async () => {
    const { getPlayer } = await launchPlayingWithScreenReader('Open player');
    await adjustSlider('Volume', 'decrement');
    expect(getPlayer('kitchen').volume_level).toBe(40);
  });

  test('a refusal is announced', async () => {
    const { server, announcements } = await launchPlayingWithScreenReader();
    server.refuseCommand('players/cmd/pause', 11, 'The speaker refused.');
    await activateControl('Pause');
    expect(announcements).toEqual(['Couldn’t pause. The speaker refused.']);
  });

  test('a transfer is announced while it is pending and when it ends', async () => {
    const { announcements } = await launchPlayingWithScreenReader(
      'Open player',
      'Transfer',
      /^Living room/,
    );
    expect(announcements).toEqual([
      'Moving to Living room…',
      'Moved to Living room. Undo is the last button on the screen.',
    ]);
  });
});

describe('the queue', () => {
  async function openQueue() {
    const options = { itemCount: 5, currentIndex: 1, getName: (index) => `T${index}` };
    const prepareServer = (server) => startQueue(server, options);
    const app = await launchWithScreenReader(prepareServer, 'Open player', 'Queue');
    const queue = app.server.state.queues.get('kitchen')!;
    return { ...app, queue, getServerNames: () => queue.items.map((item) => item.media_item.name) };
  }

  test('the focus follows a moved item, so that it can be moved again', async () => {
    const { platform, getServerNames } = await openQueue();
    await performAction('Reorder T2', 'Move down');
    await performAction(getFocusedName(platform)!, 'Move down');
    expect(getServerNames()).toEqual(['T0', 'T1', 'T3', 'T4', 'T2']);
  });

  test('the first and the last movable item offer only the possible move', async () => {
    await openQueue();
    expect([getActionLabels('Reorder T2'), getActionLabels('Reorder T4')]).toEqual([
      ['Move down'],
      ['Move up'],
    ]);
  });

  test('an item can be removed', async () => {
    const { getServerNames } = await openQueue();
    await performAction(/^T3/, 'Remove');
    expect(getServerNames()).toEqual(['T0', 'T1', 'T2', 'T4']);
  });

  test('Undo is the last button, also after 25 s', async () => {
    const { queue } = await openQueue();
    const getServerUris = () => queue.items.map((item) => item.media_item.uri);
    const expectedUris = getServerUris();
    await performAction(/^T3/, 'Remove');
    await advanceTime(25_000);
    await activateControl(getNames('button').at(-1)!);
    expect(getServerUris()).toEqual(expectedUris);
  });
});

describe('grouping speakers', () => {
  async function selectStudy() {
    const app = await launchPlayingWithScreenReader('Open player', 'Speakers');
    await activateControl(/^Study/, 'checkbox');
    return app;
  }

  test('the change is announced while it is pending and when it is confirmed', async () => {
    const { getPlayer, announcements } = await selectStudy();
    await activateControl('Confirm');
    expect(getPlayer('study').synced_to).toBe('kitchen');
    expect(announcements).toEqual(['Waiting for speakers…', 'Speakers updated']);
  });

  test('a pending row keeps its name', async () => {
    const { server } = await selectStudy();
    server.suspendCommand('players/cmd/set_members');
    await activateControl('Confirm');
    expect(findElement('checkbox', /^Study/)).toBeBusy();
    expect(findControlDefects()).toEqual([]);
  });

  test('the timeout is announced', async () => {
    const { server, announcements } = await selectStudy();
    server.suspendCommand('players/cmd/set_members');
    await activateControl('Confirm');
    await advanceTime(10_000);
    expect(announcements.at(-1)).toBe("Speakers didn't respond");
  });
});

describe('editing a playlist', () => {
  async function openPlaylist() {
    const app = await launchPlayingWithScreenReader();
    await activateControl('Playlists', 'radio');
    await activateControl(/^Out of the Blue/);
    const getServerNames = () =>
      getPlaylistTracks(app.server.state, 'library://playlist/2').map(({ name }) => name);
    return { ...app, getServerNames };
  }

  test('an addition is announced while it is pending and when it ends', async () => {
    const { server, announcements } = await launchPlayingWithScreenReader(
      /^Cold Current/,
      'More options',
    );
    server.state.taskDelayMs = 2000;
    await activateControl('Add to playlist');
    await activateControl(/^Out of the Blue/);
    await advanceTime(2000);
    expect(announcements).toEqual([
      'Adding to Out of the Blue…',
      'Added 7 tracks to Out of the Blue',
    ]);
  });

  test('a removal is announced while it is pending and when it ends', async () => {
    const { announcements } = await openPlaylist();
    await activateControl('More options for Blue Door');
    await activateControl('Remove from playlist');
    expect(announcements).toEqual(['Removing…', expect.stringMatching(/^Removed “Blue Door”/)]);
  });

  test('a track can be moved', async () => {
    const { getServerNames } = await openPlaylist();
    await activateControl('More options');
    await activateControl('Reorder');
    await performAction('Reorder Blue Door', 'Move up');
    expect(getServerNames()[0]).toBe('Blue Door');
  });

  test('it can be renamed', async () => {
    await openPlaylist();
    await activateControl('More options');
    await activateControl('Rename');
    await enterText('Name', 'Indigo');
    await activateControl('Save');
    expect(getNames('heading')).toEqual(['Indigo']);
  });
});

describe('scenes and alarms', () => {
  async function openSceneEditor() {
    const app = await launchPlayingWithScreenReader();
    await activateControl('Scenes', 'tab');
    await activateControl('New scene');
    return app;
  }

  test('a scene can be made and applied', async () => {
    const { getPlayer, announcements } = await openSceneEditor();
    await enterText('Name', 'Sunday');
    await chooseMusic('Paper Sun');
    await activateControl('Living room', 'checkbox');
    await adjustSlider('Living room volume', 'increment');
    await activateControl('Save');
    await activateControl('Apply Sunday');
    expect(getPlayer('living-room')).toMatchObject({ playback_state: 'playing', volume_level: 27 });
    expect(announcements.slice(-2)).toEqual(['Applying Sunday…', 'Applied Sunday']);
  });

  test('each missing field of a scene is announced', async () => {
    const { announcements } = await openSceneEditor();
    await activateControl('Save');
    expect(announcements).toEqual([
      'Give the scene a name.',
      'Choose what the scene plays.',
      'Choose at least one room.',
    ]);
  });

  test('an alarm can be made', async () => {
    const { platform, hub } = await launchHubApp();
    enableScreenReader(platform);
    await activateControl('Scenes', 'tab');
    await activateControl('Add alarm');
    await activateControl('Saturday', 'checkbox');
    await chooseMusic('Understory');
    await activateControl(/^Study/, 'checkbox');
    await adjustSlider('Volume', 'increment');
    await activateControl('Save');
    expect([...hub.state.storedAutomations.values()].map(decodeAutomation)).toMatchObject([
      { weekdays: [1, 2, 3, 4, 5, 6], media: { name: 'Understory' }, volume: 27 },
    ]);
  });
});
