import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsRow from '../../components/SettingsRow';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import LanguageSheet from './LanguageSheet';

export default function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={Globe}
        label={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <LanguageSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
