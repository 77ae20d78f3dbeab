import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { BillingPlan } from '../../services/types';

type Props = { period: BillingPlan['period'] };

/** The whole paragraph is the link, because its last word alone is below the minimum touch target. */
export default function RenewalTerms({ period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Document', { slug: 'terms' })}
      style={styles.paragraph}
    >
      <AppText variant="caption" color="textMuted" isCentered>
        {t(`premium.renewal.${period}`)}{' '}
        <Text style={styles.link}>{t('premium.terms')}</Text>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: 310,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  link: { textDecorationLine: 'underline' },
});
