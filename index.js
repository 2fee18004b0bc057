import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/create-app';
import { createNativeServices } from './src/platform/native/create-native-services';

const app = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => app.Root);
