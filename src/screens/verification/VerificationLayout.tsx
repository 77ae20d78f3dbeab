import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnVerification } from '../../api/schema.generated';
import approvedImage from '../../assets/images/illustrations/verification-approved.webp';
import introImage from '../../assets/images/illustrations/verification-intro.webp';
import pendingImage from '../../assets/images/illustrations/verification-pending.webp';
import rejectedImage from '../../assets/images/illustrations/verification-rejected.webp';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import OnboardingHeader from '../profile-setup/OnboardingHeader';

/** The stages that ask for photos use less height, which keeps both rows in view. */
const illustrationsByStage = {
  not_started: { source: introImage, maxHeight: 208 },
  resubmission_required: { source: introImage, maxHeight: 186 },
  rejected: { source: rejectedImage, maxHeight: 140 },
  in_review: { source: pendingImage, maxHeight: 274 },
  verified: { source: approvedImage, maxHeight: 274 },
};

type Props = PropsWithChildren<{
  verification: OwnVerification;
  footer: ReactNode;
}>;

export default function VerificationLayout({
  verification: { stage, filesErasedAt },
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  return (
    <Screen
      isScrollable
      gutter="wide"
      header={<OnboardingHeader title={t('verification.title')} />}
      footer={<View style={styles.footer}>{footer}</View>}
      contentStyle={styles.content}
    >
      <Illustration {...illustrationsByStage[stage]} />
      <View style={styles.text}>
        <TwoColorHeading
          i18nKey={`verification.stages.${stage}.heading`}
          isCentered
        />
        <AppText
          variant="bodyLarge"
          color="textMuted"
          isCentered
          style={styles.message}
        >
          {t(`verification.stages.${stage}.message`)}
        </AppText>
      </View>
      {children}
      <Banner
        icon={ShieldCheck}
        message={
          filesErasedAt
            ? t('verification.erased', { date: formatDate(filesErasedAt) })
            : t('verification.privacy')
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  text: { gap: spacing.sm, marginBottom: spacing.xs },
  message: { alignSelf: 'center', maxWidth: 300 },
  footer: { gap: spacing.md },
});
