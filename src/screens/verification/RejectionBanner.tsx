import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RejectReason } from '../../api/schema.generated';
import Banner from '../../components/Banner';

type Props = { reason: RejectReason | null; note: string | null };

export default function RejectionBanner({ reason, note }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photosAction = {
    label: t('verification.changePhotos'),
    onPress: () => navigation.navigate('Photos'),
  };

  // The server gives no reason only for a submission that expired without a decision.
  if (reason === null) {
    return (
      <Banner
        tone="warning"
        title={t('verification.expired.title')}
        message={t('verification.expired.message')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={t(`options.rejectReason.${reason}`)}
      message={
        note
          ? t('verification.reviewerNote', { note })
          : t(`verification.advice.${reason}`)
      }
      action={reason === 'photo_guidelines' ? photosAction : undefined}
    />
  );
}
