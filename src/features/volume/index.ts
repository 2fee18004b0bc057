export { GroupVolume } from './GroupVolume';
export { SpeakerVolume } from './SpeakerVolume';
export { VolumeControl } from './VolumeControl';
