import { AppRegistry, StyleSheet, View } from 'react-native';
import App from '../../App';
import i18n from '../../src/i18n/i18n';
import { FakeBillingService } from '../fakes/FakeBillingService';
import { FakePushService } from '../fakes/FakePushService';
import { createBrowserServices } from './browserServices';
import { loadFonts } from './fonts';
import { applyStoredFontScale } from './fontScale';
import { mountSignInCodeNotice } from './signInCodeNotice';

const apiUrl: string = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';
const services = {
  ...createBrowserServices(apiUrl),
  push: new FakePushService(),
  billing: new FakeBillingService(),
};
const direction = services.layoutDirection.getDirection();

function Preview() {
  return (
    <View dir={direction} style={styles.root}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

// Playwright controls the fakes through this global.
Object.assign(window, { baytainFakes: services });

document.documentElement.dir = direction;
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
applyStoredFontScale();
mountSignInCodeNotice(apiUrl);

AppRegistry.registerComponent('Preview', () => Preview);
loadFonts().then(() =>
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  }),
);
