import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import inviteIllustration from '../../assets/images/illustrations/guardian-invite.webp';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CountBadge from '../../components/CountBadge';
import Illustration from '../../components/Illustration';
import RichText from '../../components/RichText';
import { spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

const STEP_NAMES = ['open', 'share', 'enter'] as const;

type Props = { onEnterCode: () => void };

export default function FirstRunCard({ onEnterCode }: Props) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <Card style={styles.card}>
      {!isShortScreen && (
        <Illustration source={inviteIllustration} maxHeight={210} />
      )}
      <AppText role="heading" variant="sheetTitle" isCentered>
        {t('guardian.firstRun.title')}
      </AppText>
      {STEP_NAMES.map((stepName, index) => (
        <View key={stepName} accessible style={styles.step}>
          <CountBadge
            count={index + 1}
            tone="primary"
            style={styles.stepNumber}
          />
          <RichText
            i18nKey={`guardian.firstRun.steps.${stepName}`}
            color="textBody"
            style={styles.stepText}
          />
        </View>
      ))}
      <Button label={t('guardian.home.enterCode')} onPress={onEnterCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: { minWidth: 28, minHeight: 28 },
  stepText: { flex: 1 },
});
