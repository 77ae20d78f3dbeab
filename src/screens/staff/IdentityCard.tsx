import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VerificationReview } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import UserText from '../../components/UserText';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';
import { staffStyles } from './staffStyles';
import WaitingTimePill from './WaitingTimePill';

type Props = { review: VerificationReview };

/** The profile details that the reviewer compares with the ID. */
export default function IdentityCard({ review }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const { displayName, dob, gender } = review.identity;
  const fields = [
    { label: t('staff.review.birthDate'), value: formatDate(dob) },
    { label: t('staff.review.age'), value: review.age },
    { label: t('staff.review.gender'), value: t(`options.gender.${gender}`) },
  ];

  return (
    <Card>
      <View>
        <View style={staffStyles.titleRow}>
          <UserText
            role="heading"
            variant="sheetTitle"
            style={staffStyles.title}
          >
            {displayName}
          </UserText>
          <WaitingTimePill arrivalTime={review.submittedAt} />
        </View>
        <AppText variant="secondary" color="textMuted">
          {t('staff.review.countryAndKind', {
            country: getCountryName(review.country, language),
            kind: review.isReverification
              ? t('staff.verifications.repeated')
              : t('staff.verifications.first'),
          })}
        </AppText>
      </View>
      <Divider />
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="section">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
