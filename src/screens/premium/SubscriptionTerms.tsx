import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../constants/theme';

const LINKED_SLUGS = ['terms', 'privacy'] as const;

/** The App Store requires the renewal terms and both links in an app that sells a subscription. */
export default function SubscriptionTerms() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('premium.renewal')}
      </AppText>
      <View style={styles.links}>
        {LINKED_SLUGS.map(slug => (
          <Touchable
            key={slug}
            role="link"
            onPress={() => navigation.navigate('Document', { slug })}
            style={styles.link}
          >
            <AppText variant="caption" color="textMuted" style={styles.label}>
              {t(`auth.documents.${slug}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    // Offsets the blank part of each touch target.
    marginVertical: -10,
  },
  link: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
  label: { textDecorationLine: 'underline' },
});
