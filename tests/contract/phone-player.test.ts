import { getLibraryPage } from '../../src/music-assistant/library';
import { getPlayers, sendTransportCommand } from '../../src/music-assistant/player-commands';
import { playMedia } from '../../src/music-assistant/queue-commands';
import { getSendspinRoute, pairPhonePlayer } from '../../src/music-assistant/sendspin-proxy';
import { openTestClient } from '../support/sendspin-client';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget({ hasSendspin: true });

describeWithPlayers('the phone as a player', () => {
  let phone;

  const findPhones = async () =>
    (await getPlayers(target.client)).filter(({ id }) => id === phone.clientId);

  async function connectPhone() {
    phone = await openTestClient({
      ...getSendspinRoute(target.client),
      secureStore: phone?.secureStore,
      // The socket can close before a repeated pairing is answered.
      pair: (_clientId, token) => pairPhonePlayer(target.client, token).catch(() => undefined),
    });
    await waitUntil(
      async () => phone.events.includes('ready') && (await findPhones())[0]?.isAvailable,
    );
  }

  async function playAlbum() {
    const range = { offset: 0, limit: 1 };
    const { items } = await getLibraryPage(target.client, { mediaType: 'album' }, range);
    await playMedia(target.client, phone.clientId, { uris: [items[0]!.uri], option: 'replace' });
    await waitUntil(() => phone.chunks.length > 0);
  }

  beforeEach(connectPhone);
  // This reason makes the server stop and release the player at once.
  afterEach(() => phone.connection.close('user_request'));

  test('a paired phone is hidden, and has its client id as its player id', async () => {
    expect(await findPhones()).toMatchObject([{ name: 'Test phone', isHidden: true }]);
  });

  test('a pause ends the stream', async () => {
    await playAlbum();

    await sendTransportCommand(target.client, phone.clientId, 'pause');

    await waitUntil(() => phone.events.includes('streamEnd'));
    expect(phone.events).toEqual(['ready', 'streamStart', 'streamEnd']);
  });

  test('the stream resumes without a command when the phone reconnects', async () => {
    await playAlbum();

    phone.connection.close('restart');
    await connectPhone();

    await waitUntil(() => phone.chunks.length > 0);
    expect(phone.errors).toEqual([]);
  });
});
