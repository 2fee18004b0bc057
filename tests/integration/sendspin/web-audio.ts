import { build } from 'esbuild';
import { launchChromium } from '../../../e2e/support/chromium';
import type { AudioChunk } from '../../../src/sendspin/audio/stream-format';
import type { RecordedStream } from './render-offline';

const encodeBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

function serializeStream(chunks: AudioChunk[], originUs: number): RecordedStream {
  return {
    codec: chunks[0]!.format.codec,
    header: encodeBase64(chunks[0]!.format.header),
    chunks: chunks.map(({ timestampUs, data }) => ({
      timestampUs: timestampUs - originUs,
      data: encodeBase64(data),
    })),
  };
}

/** Loads `render-offline.ts` into Chromium. Each function resolves to the left and right samples. */
export async function launchWebAudio() {
  const { outputFiles } = await build({
    entryPoints: [`${__dirname}/render-offline.ts`],
    bundle: true,
    write: false,
  });
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.addScriptTag({ content: outputFiles[0]!.text });

  async function callHarness(name: string, ...parameters: unknown[]) {
    const channels: string[] = await page.evaluate(`${name}(...${JSON.stringify(parameters)})`);
    return channels.map(
      (text) => new Float32Array(new Uint8Array(Buffer.from(text, 'base64')).buffer),
    );
  }

  return {
    /** `originUs` is the server time of the first rendered frame. */
    renderChunks: (chunks: AudioChunk[], originUs: number, frameCount: number) =>
      callHarness('renderStream', serializeStream(chunks, originUs), frameCount),
    decodeContinuously: (chunks: AudioChunk[]) =>
      callHarness('decodeContinuously', serializeStream(chunks, 0)),
    close: () => browser.close(),
  };
}
