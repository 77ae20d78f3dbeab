import { StatusBar, StyleSheet } from 'react-native';
import LatticeBackground from '../../components/LatticeBackground';
import LoadingView from '../../components/LoadingView';
import LogoMark from '../../components/LogoMark';

/** Continues the native launch screen, which centers the same 100-point mark. */
export default function SplashScreen() {
  return (
    <LoadingView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <LatticeBackground />
      <LogoMark size={100} variant="onPrimary" />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
