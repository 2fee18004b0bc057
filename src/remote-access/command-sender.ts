import { utf8 } from '@scure/base';
import type { Capabilities } from '../music-assistant/capabilities';
import { ErrorCode } from '../music-assistant/errors';
import { splitIntoChunks } from './chunks';

/** The message size that every WebRTC peer accepts. */
const MAXIMUM_FRAME_BYTES = 64 * 1024;
/** The gateway ends the session at a chunked message of 4 MiB. */
const MAXIMUM_CHUNKED_BYTES = 4 * 1024 * 1024 - 1;

interface CommandSenderOptions {
  capabilities: Capabilities;
  sendFrame: (text: string) => void;
  /** Takes the error reply to a command that is too large to send. */
  onRefusal: (reply: string) => void;
  /** The `details` of that reply, which the user sees. */
  refusalText: string;
}

/** Returns a function that sends one command, in chunks if necessary. */
export function createCommandSender(options: CommandSenderOptions) {
  const { capabilities, sendFrame, onRefusal, refusalText } = options;
  let chunkedCount = 0;

  return function sendCommand(text: string) {
    const bytes = utf8.decode(text);
    if (bytes.length <= MAXIMUM_FRAME_BYTES) {
      sendFrame(text);
    } else if (capabilities.canReceiveChunks && bytes.length <= MAXIMUM_CHUNKED_BYTES) {
      chunkedCount += 1;
      for (const frame of splitIntoChunks(bytes, chunkedCount)) sendFrame(frame);
    } else {
      const { message_id } = JSON.parse(text) as { message_id: string };
      onRefusal(
        JSON.stringify({ message_id, error_code: ErrorCode.invalidData, details: refusalText }),
      );
    }
  };
}
