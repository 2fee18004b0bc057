import { createMemoryLocalNetwork } from '../../dev/stand-ins/memory-local-network';
import { discoverExactInstanceId, discoverInstanceId, HUB_SERVICE_TYPE } from './discovery';

async function discoverAt(url, discoverId = discoverInstanceId) {
  const localNetwork = createMemoryLocalNetwork();
  localNetwork.advertiseServices(HUB_SERVICE_TYPE, [
    { name: 'Home', addresses: ['192.168.1.10'], port: 8123, attributes: { uuid: 'home-hub' } },
  ]);
  const instanceId = discoverId(localNetwork, url);
  await jest.runAllTimersAsync();
  return instanceId;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  'http://192.168.1.10:8123',
  'http://homeassistant.local:8123',
  'http://homeassistant:8123',
  'http://homeassistant.lan',
  'http://homeassistant.fritz.box:8123',
  'http://hub.home.arpa.:8123',
])('the local address %s is bound to the advertised hub', async (url) => {
  expect(await discoverAt(url)).toBe('home-hub');
});

test.each([
  'https://homeassistant.local',
  'http://192.168.1.11:8123',
  'http://[fd00::1]:8123',
  'http://homeassistant.example.ts.net:8123',
])('the address %s is not bound to the advertised hub', async (url) => {
  expect(await discoverAt(url)).toBeUndefined();
});

test.each([
  ['http://192.168.1.10:8123', 'home-hub'],
  ['http://homeassistant.local:8123', 'home-hub'],
  ['http://homeassistant:8123', undefined],
  ['http://homeassistant.lan', undefined],
])('where a VPN may be in use, the id at %s is %s', async (url, expectedId) => {
  expect(await discoverAt(url, discoverExactInstanceId)).toBe(expectedId);
});
