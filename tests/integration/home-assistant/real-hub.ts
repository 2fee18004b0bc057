import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAccessTokens } from '../../../src/home-assistant/access-tokens';
import { openHubClient } from '../../../src/home-assistant/hub-client';
import { requestRefreshToken, CLIENT_ID } from '../../../src/home-assistant/oauth';
import { adaptWebSocket } from '../../../src/platform/adapt-web-socket';
import { sendFetchRequest } from '../../../src/platform/send-fetch-request';
import { startPythonProcess } from '../python-process';
import { waitUntil } from '../wait-until';

/** The hub's default port. The network namespace is private, so it is free. */
export const HUB_URL = 'http://127.0.0.1:8123';
/** Differs from UTC by a fraction of an hour, so a time in the wrong zone cannot match. */
export const HUB_TIME_ZONE = 'Asia/Kolkata';
export const ADMINISTRATOR = { username: 'owner', password: 'owner-password' };
export const MEMBER = { username: 'member', password: 'member-password' };

export const network = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  sendHttpRequest: sendFetchRequest,
  openSocket: (url, listener) => adaptWebSocket(new WebSocket(url), listener),
};

async function postJson(path, body) {
  const response = await fetch(HUB_URL + path, { method: 'POST', body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}.`);
  return response.json();
}

/** Sends the requests that the hub's sign-in page sends, and returns the URL that it redirects to. */
async function completeSignInPage(pageUrl, user) {
  const { client_id, redirect_uri, state } = Object.fromEntries(new URL(pageUrl).searchParams);
  const handler = ['homeassistant', null];
  const flow = await postJson('/auth/login_flow', { client_id, redirect_uri, handler });
  const { result } = await postJson(`/auth/login_flow/${flow.flow_id}`, { client_id, ...user });
  return `${redirect_uri}?${new URLSearchParams({ code: result, state })}`;
}

/** Starts Home Assistant without `default_config`, which would enable discovery and the cloud. */
export async function startRealHub(initialAutomations) {
  const directory = mkdtempSync(join(tmpdir(), 'home-assistant-'));
  const controller = new AbortController();
  const writeFile = (name, text) => writeFileSync(join(directory, name), text);
  const writeConfiguration = (automationLine = 'automation: !include automations.yaml') =>
    writeFile(
      'configuration.yaml',
      `homeassistant:\n  time_zone: ${HUB_TIME_ZONE}\n${automationLine}\n`,
    );
  writeConfiguration();
  writeFile('automations.yaml', JSON.stringify(initialAutomations));

  const commandArguments = ['-m', 'homeassistant', '--config', directory, '--skip-pip'];
  const hubProcess = startPythonProcess('home-assistant', commandArguments);

  const connect = (credential) =>
    openHubClient(network, HUB_URL, createAccessTokens(network, credential), controller.signal);

  async function signIn(user) {
    const token = await requestRefreshToken(network, HUB_URL, (url) =>
      completeSignInPage(url, user),
    );
    return { type: 'refreshToken', token } as const;
  }

  async function createUsers() {
    const owner = { ...ADMINISTRATOR, name: 'Owner', client_id: CLIENT_ID, language: 'en' };
    await waitUntil(() => postJson('/api/onboarding/users', owner), 60_000);
    const client = await connect(await signIn(ADMINISTRATOR));
    await waitUntil(async () => {
      expect(await client.sendCommand('get_config')).toMatchObject({ state: 'RUNNING' });
    });
    const fields = { name: 'Member', group_ids: ['system-users'] };
    const { user } = await client.sendCommand('config/auth/create', fields);
    await client.sendCommand('config/auth_provider/homeassistant/create', {
      user_id: user.id,
      ...MEMBER,
    });
    return client;
  }

  async function stop() {
    controller.abort();
    await hubProcess.stop();
    rmSync(directory, { recursive: true });
  }

  const client = await createUsers().catch(async (error: unknown) => {
    await stop();
    throw new Error(`Home Assistant did not start:\n${hubProcess.getErrorOutput()}`, {
      cause: error,
    });
  });

  async function submitFlowStep(path, body) {
    const url = `/api/config/config_entries/flow${path}`;
    const response = await client.sendRestRequest('POST', url, body);
    if (response.status !== 200)
      throw new Error(`POST ${url} returned ${response.status}:\n${hubProcess.getErrorOutput()}`);
    return JSON.parse(response.body);
  }

  return {
    /** The administrator's client. */
    client,
    connect,
    signIn,
    stop,
    writeConfiguration,
    readAutomationsFile: () => readFileSync(join(directory, 'automations.yaml'), 'utf8'),
    async addMusicAssistantIntegration(url, token) {
      const { flow_id } = await submitFlowStep('', { handler: 'music_assistant' });
      await submitFlowStep(`/${flow_id}`, { url });
      const step = await submitFlowStep(`/${flow_id}`, { token });
      if (step.result?.state !== 'loaded')
        throw new Error(`The integration did not load:\n${hubProcess.getErrorOutput()}`);
    },
  };
}
