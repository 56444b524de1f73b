import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createReleaseApp } from './src/ReleaseApp';

AppRegistry.registerComponent(name, createReleaseApp);
