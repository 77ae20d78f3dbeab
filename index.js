import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

// Babel inlines EXPO_PUBLIC_API_URL; metro.config.js fails the release build without it.
const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
