import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createReleaseApp } from './src/ReleaseApp';

// Android calls the component provider for each new activity, and Firebase can start only once.
const ReleaseApp = createReleaseApp();

AppRegistry.registerComponent(name, () => ReleaseApp);
