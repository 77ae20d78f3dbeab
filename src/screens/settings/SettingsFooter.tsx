import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import LogoMark from '../../components/LogoMark';
import Wordmark from '../../components/Wordmark';
import { spacing } from '../../constants/theme';
import DocumentLinks from '../auth/DocumentLinks';

export default function SettingsFooter() {
  const { t } = useTranslation();

  return (
    <View style={styles.footer}>
      <View style={styles.logo}>
        <LogoMark size={32} />
        <Wordmark fontSize={22} />
      </View>
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('common.tagline')}
      </AppText>
      <DocumentLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
