import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import inviteIllustration from '../../assets/images/illustrations/guardian-invite.webp';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CountBadge from '../../components/CountBadge';
import Divider from '../../components/Divider';
import Illustration from '../../components/Illustration';
import RichText from '../../components/RichText';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const STEP_NAMES = ['open', 'share', 'enter'] as const;

type Props = { onEnterCode: () => void };

/** The button precedes the steps, so that it needs no scrolling with large text. */
export default function FirstRunCard({ onEnterCode }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card isPadded={false}>
      <View style={styles.section}>
        <Illustration source={inviteIllustration} maxHeight={230} />
        <AppText role="heading" variant="sheetTitle" isCentered>
          {t('guardian.firstRun.title')}
        </AppText>
        <Button label={t('guardian.home.enterCode')} onPress={onEnterCode} />
      </View>
      <Divider />
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {t('guardian.firstRun.stepsHeading')}
        </AppText>
        {STEP_NAMES.map((stepName, index) => (
          <View
            key={stepName}
            accessible
            style={isLargeText ? styles.stackedStep : styles.step}
          >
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
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedStep: { alignItems: 'flex-start', gap: spacing.xs },
  stepNumber: { minWidth: 28, minHeight: 28 },
  stepText: { flexShrink: 1 },
});
