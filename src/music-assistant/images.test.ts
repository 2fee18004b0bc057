import * as fc from 'fast-check';
import { createHttpEndpoint } from './endpoint';
import { getImageSource, parseImageUrl } from './images';

const endpoint = createHttpEndpoint('https://music.example.test/ma', jest.fn());

function getUri(image, pixelSize = 160) {
  const source = getImageSource(
    endpoint,
    { path: '', provider: 'files', isRemote: false, proxyId: null, ...image },
    pixelSize,
  );
  return source && 'uri' in source ? source.uri : '';
}

test.each([
  [48, 80],
  [144, 160],
  [512, 512],
  [3000, 1024],
])('a display size of %i px requests %i px', (pixelSize, expectedSize) => {
  expect(getUri({ proxyId: 'abc' }, pixelSize)).toBe(
    `https://music.example.test/ma/imageproxy/abc?size=${expectedSize}`,
  );
});

test('a remote image without a proxy id loads directly', () => {
  expect(getUri({ path: 'https://covers.example.test/1.jpg', isRemote: true })).toBe(
    'https://covers.example.test/1.jpg',
  );
});

test("a player's image URL is rebased onto the address in use", () => {
  const image = parseImageUrl('http://192.168.1.20:8095/imageproxy/abc?size=512&fmt=jpg');
  expect(getUri(image)).toBe('https://music.example.test/ma/imageproxy/abc?size=160');
});

test('any file path survives the legacy proxy URL', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (path) => {
      expect(parseImageUrl(getUri({ path }))).toMatchObject({ path, provider: 'files' });
    }),
  );
});
