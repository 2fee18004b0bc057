import { RTCPeerConnection } from 'react-native-webrtc';
import { adaptPeerConnection } from '../adapt-peer-connection';
import type { PeerConnectionFactory } from '../peer-connection';

export const createPeerConnection: PeerConnectionFactory = (iceServers, listener) =>
  adaptPeerConnection(new RTCPeerConnection({ iceServers }), listener);
