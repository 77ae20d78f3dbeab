import { AppRegistry, DevSettings } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native/createNativeServices';
import {
  FakeBillingService,
  PURCHASE_OUTCOMES,
} from './fakes/FakeBillingService';
import { FakePushService } from './fakes/FakePushService';

const push = new FakePushService();
const billing = new FakeBillingService();

// `npm run dev` sets EXPO_PUBLIC_API_URL to the address of the API that it starts.
const services = {
  ...createNativeServices(process.env.EXPO_PUBLIC_API_URL),
  push,
  billing,
};

DevSettings.addMenuItem('Emit a test notification', () =>
  push.emitTestNotification(),
);
for (const outcome of PURCHASE_OUTCOMES) {
  DevSettings.addMenuItem(`Next purchase: ${outcome}`, () =>
    billing.setNextOutcome(outcome),
  );
}

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
