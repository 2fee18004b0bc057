import { playDemoOnPhone } from '../support/phone-playback';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    await playDemoOnPhone(app);
    await app.press('Rooms', 'tab');
    await capture('phone-rooms');
    await app.press('Open player');
    await capture('phone-player');
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Open player');
    await app.press('Output');
    await capture('phone-output-from-room');
    await app.press('Cancel');
    await app.press('Transfer');
    await capture('phone-transfer');
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Settings', 'tab');
    await app.waitForText(/^Lossless on Wi-Fi/);
    await capture('phone-settings', app.findControl(/^Name/));
    await app.press('Use as a player', 'switch');
    await capture('phone-settings-off');
    await app.press('Use as a player', 'switch');
    await app.press(/^Name/);
    await app.typeText('Name', 'A very long name for a phone '.repeat(4));
    await app.press('Save');
    await capture('phone-name-too-long');
  },
  async (app, capture) => {
    await app.signIn();
    await app.press('Settings', 'tab');
    await app.waitForText(/^This server can’t play/);
    await capture('phone-settings-unsupported');
  },
];
