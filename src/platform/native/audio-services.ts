import type { AudioServices } from '../audio';
import { audioSession } from './audio-session';
import { createMediaControls } from './media-controls';

export const audioServices: AudioServices = {
  session: audioSession,
  mediaControls: createMediaControls(),
};
