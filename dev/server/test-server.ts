import type { HttpResponse } from '../../src/platform/http';
import type { Socket, SocketListener } from '../../src/platform/socket';
import { CommandRefusal } from '../../src/simulated-server/command';
import { issueToken } from '../../src/simulated-server/commands/authentication';
import { createSimulatedServer } from '../../src/simulated-server/create-server';
import { createDemoState } from '../../src/simulated-server/demo/demo-server';
import { answerHttpRequest } from './http-api';
import { downgradeFrame, emulateOldestServer } from './oldest-server';

export interface TestServerOptions {
  serverId?: string;
  version?: '2.7' | '2.11';
}

export interface ReceivedCommand {
  command: string;
  args?: Record<string, unknown>;
}

/** The simulated server with the demo's content, a record of its commands, and faults to inject. */
export function createTestServer({
  serverId = 'test-server',
  version = '2.11',
}: TestServerOptions = {}) {
  const server = createSimulatedServer(createDemoState());
  server.state.info.server_id = serverId;
  if (version === '2.7') emulateOldestServer(server);

  const receivedCommands: ReceivedCommand[] = [];
  let isReachable = true;
  let socketGeneration = 0;

  function openSocket(listener: SocketListener): Socket {
    const generation = socketGeneration;
    const socket = server.openSocket({
      ...listener,
      onMessage(data) {
        if (!isReachable || generation !== socketGeneration) return;
        const frames =
          version === '2.7' && typeof data === 'string' ? downgradeFrame(data) : [data];
        frames.forEach(listener.onMessage);
      },
    });
    if (!isReachable) closeConnections();
    return {
      close: socket.close,
      send(data) {
        if (typeof data === 'string') receivedCommands.push(JSON.parse(data) as ReceivedCommand);
        socket.send(data);
      },
    };
  }

  function closeConnections() {
    for (const connection of server.connections) connection.close();
  }

  return {
    ...server,
    openSocket,
    closeConnections,
    receivedCommands,
    /** A long-lived token of the user `listener`. */
    token: issueToken(server, 'listener', 'Test', true).token,

    answerHttpRequest(path: string): HttpResponse {
      if (!isReachable) throw new TypeError('Network request failed');
      return answerHttpRequest(server, path);
    },

    /** The arguments of each received command with this name. */
    getReceivedArguments: (name: string) =>
      receivedCommands.filter(({ command }) => command === name).map(({ args }) => args),

    isReachable: () => isReachable,

    /** While unreachable, the server closes every socket before its first frame. */
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) closeConnections();
    },

    /** The open sockets stay open but receive nothing more, as after a change of network. */
    silenceConnections: () => void (socketGeneration += 1),

    /** Makes the command fail. Returns a function that restores it. */
    refuseCommand(name: string, code: number, details: string) {
      const original = server.commands[name];
      server.commands[name] = () => Promise.reject(new CommandRefusal(code, details));
      return () => {
        if (original) server.commands[name] = original;
      };
    },

    /** Suspends the command. Returns a function that runs the suspended calls and restores it. */
    suspendCommand(name: string) {
      const original = server.commands[name];
      if (!original) throw new Error(`The simulated server has no command "${name}".`);
      const { promise, resolve } = Promise.withResolvers<undefined>();
      server.commands[name] = (...parameters) => promise.then(() => original(...parameters));
      return () => {
        server.commands[name] = original;
        resolve(undefined);
      };
    },
  };
}

export type TestServer = ReturnType<typeof createTestServer>;
