import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { ReleaseApp } from './src/ReleaseApp';

AppRegistry.registerComponent(name, () => ReleaseApp);
