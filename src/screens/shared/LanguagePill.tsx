import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import LanguageSheet from './LanguageSheet';

export default function LanguagePill() {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('common.labelWithValue', {
          label: t('language.title'),
          value: languageName,
        })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Icon icon={Globe} size={16} color="onPrimary" />
          <AppText
            weight="medium"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {languageName}
          </AppText>
          <Icon icon={ChevronDown} size={16} color="onPrimary" />
        </View>
      </Touchable>
      <LanguageSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.surfaceOnPrimary,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceOnPrimary,
  },
});
