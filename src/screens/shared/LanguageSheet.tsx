import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { rowStyles } from '../../components/rowStyles';
import SelectionIndicator from '../../components/SelectionIndicator';
import SettingsGroup from '../../components/SettingsGroup';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { colors } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { changeLanguage, requiresRestart } from '../../i18n/languagePreference';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useServices } from '../../services/ServicesContext';

type Props = { isOpen: boolean; onClose: () => void };

export default function LanguageSheet({ isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { layoutDirection } = useServices();
  const currentLanguage = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useState(currentLanguage);

  async function saveLanguage() {
    await changeLanguage(selectedLanguage, layoutDirection);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('language.title')}
      footer={<Button label={t('common.save')} onPress={saveLanguage} />}
      onClose={onClose}
      onClosed={() => setSelectedLanguage(currentLanguage)}
    >
      <SettingsGroup role="radiogroup">
        {LANGUAGES.map(language => {
          const isSelected = language === selectedLanguage;
          return (
            <Touchable
              key={language}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={language}
              onPress={() => setSelectedLanguage(language)}
              style={[
                rowStyles.row,
                styles.row,
                isSelected && styles.selectedRow,
              ]}
            >
              <AppText
                variant="label"
                language={language}
                color={isSelected ? 'primary' : 'textPrimary'}
              >
                {LANGUAGE_NAMES[language]}
              </AppText>
              <SelectionIndicator type="radio" isSelected={isSelected} />
            </Touchable>
          );
        })}
      </SettingsGroup>
      {requiresRestart(selectedLanguage, layoutDirection) && (
        <Banner message={t('language.restartNote')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', minHeight: 60 },
  selectedRow: { backgroundColor: colors.primaryTint },
});
