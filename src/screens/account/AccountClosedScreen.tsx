import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import lanternImage from '../../assets/images/illustrations/lantern.webp';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import LatticeBackground from '../../components/LatticeBackground';
import LogoMark from '../../components/LogoMark';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const LANTERN_LAYOUTS = [
  { start: 0, height: '20%' },
  { alignSelf: 'center', height: '34%' },
  { end: 0, height: '20%' },
] as const;

type Props = { onDone: () => void };

export default function AccountClosedScreen({ onDone }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useAnnouncement(t('account.closed.title'));

  const backdrop = (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LatticeBackground />
      {!isLargeText &&
        LANTERN_LAYOUTS.map((layout, index) => (
          <Image
            key={index}
            source={lanternImage}
            style={[styles.lantern, layout]}
          />
        ))}
    </View>
  );

  return (
    <Screen
      isScrollable
      gutter="wide"
      background="primaryDark"
      backdrop={backdrop}
      statusBarStyle="light"
      hasFooterBorder={false}
      isFooterPinned
      footer={
        <Button
          variant="outline"
          label={t('common.done')}
          isPinned
          onPress={onDone}
        />
      }
      contentStyle={[styles.content, !isLargeText && styles.belowLanterns]}
    >
      <LogoMark size={72} variant="onPrimary" />
      <AppText role="heading" variant="title" color="onPrimary" isCentered>
        {t('account.closed.title')}
      </AppText>
      <AppText variant="section" weight="regular" color="onPrimary" isCentered>
        {t('account.closed.message')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lantern: { position: 'absolute', top: 0, aspectRatio: 4 / 5 },
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  belowLanterns: { paddingTop: '50%' },
});
