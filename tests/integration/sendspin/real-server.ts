import { once } from 'node:events';
import { adaptWebSocket } from '../../../src/platform/adapt-web-socket';
import { openTestClient } from '../../support/sendspin-client';
import { startPythonProcess } from '../python-process';
import { waitUntil } from '../wait-until';

type ClientOptions = Partial<Parameters<typeof openTestClient>[0]>;

/** Starts aiosendspin. In strict mode it disconnects a client that deviates from the protocol. */
export async function startSendspinServer() {
  const python = startPythonProcess('sendspin', [`${__dirname}/server.py`]);
  const [port] = await Promise.race([
    once(python.childProcess.stdout, 'data'),
    once(python.childProcess, 'exit'),
  ]);
  if (python.childProcess.exitCode !== null) throw new Error(python.getErrorOutput());
  const host = `127.0.0.1:${Number(port)}`;
  const clients: Awaited<ReturnType<typeof openTestClient>>[] = [];

  async function runCommand(name: string, clientId: string, parameters = {}) {
    const response = await fetch(`http://${host}/control/${name}`, {
      method: 'POST',
      body: JSON.stringify({ client_id: clientId, ...parameters }),
    });
    if (!response.ok) throw new Error(`"${name}" failed: ${python.getErrorOutput()}`);
    return response.json();
  }

  /** Resolves once the client is an active player. An unknown client is paired first. */
  async function connectPlayer(options: ClientOptions = {}) {
    const client = await openTestClient({
      openSocket: (listener) => adaptWebSocket(new WebSocket(`ws://${host}/sendspin`), listener),
      pair: (clientId, token) => runCommand('pair_client', clientId, { token }),
      ...options,
    });
    clients.push(client);
    await waitUntil(() => expect(client.events.length + client.errors.length).toBeGreaterThan(0));
    if (client.errors[0]) throw new Error(`${client.errors[0].message} ${python.getErrorOutput()}`);
    // The server's volume differs from its default once it has read the first state report.
    await waitUntil(async () =>
      expect(await runCommand('get_volume', client.clientId)).toBe(client.state.volume),
    );
    return {
      ...client,
      runCommand: (name: string, parameters = {}) => runCommand(name, client.clientId, parameters),
    };
  }

  return {
    connectPlayer,
    async stop() {
      for (const client of clients) client.connection.close('user_request');
      await python.stop();
    },
  };
}
