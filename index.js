// Defines crypto.getRandomValues, which Hermes lacks and uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/adapters/native';

function Root() {
  return <App adapters={nativeAdapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
