import { ConnectionClosedError } from '../../music-assistant/errors';
import { diagnoseAddress } from './diagnose-address';

const SERVER_INFO = '{"server_id":"a","server_version":"2.11.3","schema_version":133}';

function diagnoseResponse(reason, status?, body = '') {
  const sendHttpRequest = () =>
    status ? Promise.resolve({ status, headers: {}, body }) : Promise.reject(new TypeError());
  return diagnoseAddress('https://music.example.test', new ConnectionClosedError(reason), {
    sendHttpRequest,
    signal: new AbortController().signal,
  });
}

test.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'Hostname music.example.test not verified',
  'The operation couldn’t be completed. (OSStatus error -9807.)',
])('%j is an untrusted certificate', async (reason) => {
  expect(await diagnoseResponse(reason)).toBe('untrustedCertificate');
});

test.each([
  [200, SERVER_INFO, 'socketBlocked'],
  [200, '<html></html>', 'notMusicAssistant'],
  [404, '', 'notMusicAssistant'],
  [403, '', 'accessDenied'],
  [502, '', 'unreachable'],
])('status %i with the body %j is %s', async (status, body, expectedFailure) => {
  expect(await diagnoseResponse('', status, body)).toBe(expectedFailure);
});

test('a host that answers nothing is unreachable', async () => {
  expect(await diagnoseResponse('Connection refused')).toBe('unreachable');
});

describe('an address that redirects', () => {
  const headers = { 'X-Access-Key': 'key' };

  async function diagnoseRedirect(location) {
    const sendHttpRequest = jest.fn(({ url }) =>
      Promise.resolve(
        url === location && url.endsWith('/info')
          ? { status: 200, headers: {}, body: SERVER_INFO }
          : { status: 302, headers: { location }, body: '' },
      ),
    );
    const { signal } = new AbortController();
    const context = { sendHttpRequest, signal, headers };
    const failure = await diagnoseAddress(
      'music.example.test',
      new ConnectionClosedError(),
      context,
    );
    return { failure, requests: sendHttpRequest.mock.calls.flat() };
  }

  test('to a server at another address is reported as a redirect', async () => {
    const { failure } = await diagnoseRedirect('https://other.example.test/info');
    expect(failure).toBe('redirected');
  });

  test('to another of its candidate URLs has a blocked socket', async () => {
    const { failure } = await diagnoseRedirect('https://music.example.test:8095/info');
    expect(failure).toBe('socketBlocked');
  });

  test('alone receives the headers of an access proxy', async () => {
    const { requests } = await diagnoseRedirect('https://other.example.test/info');
    expect(requests.filter((request) => request.headers)).toMatchObject([
      { url: 'https://music.example.test/info', headers },
    ]);
  });

  test('to itself is not Music Assistant', async () => {
    const { failure } = await diagnoseRedirect('/login');
    expect(failure).toBe('notMusicAssistant');
  });
});
