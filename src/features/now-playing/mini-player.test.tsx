import { screen } from '@testing-library/react-native';
import { advanceTime, launchSignedInApp, press } from '../../../tests/support/render-app';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';

const launchPlayingApp = () => launchSignedInApp({ prepareServer: startDemoPlayback });

test('it names the track and the group', async () => {
  await launchPlayingApp();
  expect(screen.getByText('Harbor Lights')).toBeOnTheScreen();
  expect(screen.getByText('Kitchen + 1')).toBeOnTheScreen();
});

test('Pause is shown before the server answers', async () => {
  const { server } = await launchPlayingApp();
  server.suspendCommand('players/cmd/pause');
  await press('Pause');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test("a refused pause rolls back and shows the server's message", async () => {
  const { server } = await launchPlayingApp();
  server.refuseCommand('players/cmd/pause', 11, 'The speaker refused.');
  await press('Pause');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(screen.getByText('The speaker refused.')).toBeOnTheScreen();
});

test('Next shows the following track', async () => {
  await launchPlayingApp();
  await press('Next');
  expect(screen.getByText('The Ferry Home')).toBeOnTheScreen();
});

test('the controls are disabled while the server is unreachable', async () => {
  const { server } = await launchPlayingApp();
  server.setReachable(false);
  await advanceTime();
  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});
