import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../dev/server/test-server';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { createApp } from '../../src/app/create-app';

export const SERVER_URL = 'http://192.168.1.20:8095';

export type TestPlatform = ReturnType<typeof createMemoryServices>;

let runningApp: ReturnType<typeof createApp> | undefined;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  await quitApp();
  jest.clearAllTimers();
});

/** Advances the fake clock, in two steps so that requests made by newly mounted views finish too. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
}

/** Presses the control with this accessible name, then lets replies and events arrive. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Makes a new simulated server reachable at `url`. */
export function addServer(
  platform: TestPlatform,
  url = SERVER_URL,
  options?: TestServerOptions,
): TestServer {
  const server = createTestServer(options);
  platform.network.hosts.set(`${url.replace(/^http/, 'ws')}/ws`, server);
  platform.network.httpHosts.set(url, (request) =>
    server.answerHttpRequest(request.url.slice(url.length)),
  );
  return server;
}

export async function quitApp() {
  await cleanup();
  runningApp?.dispose();
  runningApp = undefined;
}

/** Starts the whole app. Passing the same `platform` again is a relaunch with its stored data. */
export async function launchApp(platform = createMemoryServices()) {
  await quitApp();
  const app = createApp(platform);
  runningApp = app;
  const onCommit = jest.fn();
  await render(
    <Profiler id="app" onRender={onCommit}>
      <app.Root />
    </Profiler>,
  );
  await advanceTime();
  return { platform, services: app.services, onCommit };
}

interface SignedInOptions extends TestServerOptions {
  /** Changes the server before the app connects. */
  prepareServer?: (server: TestServer) => void;
}

/** Starts the app with one saved account, connected to a new simulated server. */
export async function launchSignedInApp({ prepareServer, ...options }: SignedInOptions = {}) {
  const platform = createMemoryServices();
  const server = addServer(platform, SERVER_URL, options);
  prepareServer?.(server);

  const { services, onCommit } = await launchApp(platform);
  await act(() =>
    services.accounts.addAccount({
      label: 'Music Assistant',
      serverId: server.state.info.server_id,
      serverUrl: SERVER_URL,
      authMethod: 'token',
      username: 'listener',
      secrets: { token: server.token },
    }),
  );
  await advanceTime();
  return {
    platform,
    services,
    onCommit,
    server,
    session: services.accounts.store.getState().session!,
  };
}
