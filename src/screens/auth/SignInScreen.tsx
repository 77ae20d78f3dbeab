import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import AppText from '../../components/AppText';
import LogoMark from '../../components/LogoMark';
import Screen from '../../components/Screen';
import TwoColorHeading from '../../components/TwoColorHeading';
import Wordmark from '../../components/Wordmark';
import { spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import AuthBackdrop from './AuthBackdrop';
import BrandHeader from './BrandHeader';
import DocumentLinks from './DocumentLinks';
import SignInForm from './SignInForm';

export default function SignInScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsShortScreen() || isKeyboardVisible;

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      background="backgroundAuth"
      backdrop={<AuthBackdrop />}
      gutter="wide"
      contentStyle={styles.content}
      header={isCompact && <BrandHeader />}
    >
      {!isCompact && (
        <View style={styles.brand}>
          <LogoMark size={94} />
          <Wordmark fontSize={38} />
          <AppText color="textMuted" isCentered>
            {t('common.tagline')}
          </AppText>
        </View>
      )}
      <View style={styles.heading}>
        <TwoColorHeading i18nKey="auth.signIn.title" />
        <AppText variant="bodyLarge" color="textMuted">
          {t('auth.signIn.message')}
        </AppText>
      </View>
      <SignInForm scrollRef={scrollRef} />
      <View style={styles.footer}>
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('auth.signIn.audience')}
        </AppText>
        <DocumentLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 22, paddingBottom: spacing.sm },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  heading: { gap: 2, paddingTop: spacing.lg },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});
