import { readdirSync, readFileSync } from 'node:fs';

const FIXTURE_DIRECTORY = 'tests/fixtures/music-assistant';

export const RECORDED_VERSIONS = ['2.7.0', '2.11.3'];

/** The WebSocket frames of one recorded scenario, in both directions. */
export function readFrames(version: string, fileName: string) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${version}/${fileName}`, 'utf8')
    .trim()
    .split('\n')
    .flatMap((line) => JSON.parse(line).frame ?? []);
}

function readAllScenarios(version: string) {
  return readdirSync(`${FIXTURE_DIRECTORY}/${version}`).map((fileName) =>
    readFrames(version, fileName),
  );
}

/** Every recorded successful result of the commands that match `pattern`. */
export function readResults(version: string, pattern: RegExp) {
  return readAllScenarios(version).flatMap((frames) => {
    const commands = new Map();
    return frames.flatMap((frame) => {
      if (frame.command) commands.set(frame.message_id, frame.command);
      return 'result' in frame && pattern.test(commands.get(frame.message_id))
        ? [frame.result]
        : [];
    });
  });
}

export function readEvents(version: string, pattern: RegExp) {
  return readAllScenarios(version)
    .flat()
    .filter((frame) => frame.event && pattern.test(frame.event));
}
