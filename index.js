import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/create-app';
import { createNativeServices } from './src/platform/native/create-native-services';

const SIGNALING_URL = 'wss://signaling.music-assistant.io/ws';

const app = createApp(createNativeServices({ signalingUrl: SIGNALING_URL }));

AppRegistry.registerComponent(appName, () => app.Root);
