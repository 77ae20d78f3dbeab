import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import LatticeBackground from '../../components/LatticeBackground';
import LogoMark from '../../components/LogoMark';

/** Continues the native launch screen, which centers the same 100-point mark. */
export default function SplashScreen() {
  const { t } = useTranslation();

  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <LatticeBackground />
      <LogoMark size={100} variant="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
