import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sendFetchRequest } from './send-fetch-request';

const servers: Server[] = [];

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

afterEach(() => servers.splice(0).forEach((server) => server.close()));

test.each([302, 307])(
  'a %i redirect is returned, and its target gets no request',
  async (status) => {
    const handleTargetRequest = jest.fn((_request, response) => response.end());
    const location = await startServer(handleTargetRequest);
    const url = await startServer((_request, response) =>
      response.writeHead(status, { location }).end(),
    );

    const response = await sendFetchRequest({
      url,
      method: 'POST',
      headers: { 'X-Access-Key': 'key' },
      body: 'refresh_token=token',
    });

    expect(response).toMatchObject({ status, headers: { location } });
    expect(handleTargetRequest).not.toHaveBeenCalled();
  },
);
