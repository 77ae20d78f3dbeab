import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {
  colors,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export default function DocumentLinks() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();

  function renderLink(slug: 'terms' | 'privacy') {
    return (
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Document', { slug })}
        style={styles.link}
      >
        <AppText weight="semiBold" color="primary">
          {t(`auth.documents.${slug}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderLink('terms')}
      {!isLargeText && <View style={styles.separator} />}
      {renderLink('privacy')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
  },
  separator: {
    width: 3,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
});
