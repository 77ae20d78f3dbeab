import {
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { fieldStyles } from '../../components/fieldStyles';
import Icon from '../../components/Icon';
import OptionSheet from '../../components/OptionSheet';
import Touchable from '../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/theme';
import { useIsRtl } from '../../hooks/useIsRtl';
import { useLanguage } from '../../hooks/useLanguage';
import type { Language } from '../../i18n/languages';
import { getCountryName, getCountryOptions } from '../../utils/countries';
import type { SelectOption } from '../../utils/searchOptions';
import { isolateLeftToRight } from '../../utils/textDirection';

function formatCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

function getCallingCodeOptions(
  language: Language,
): SelectOption<CountryCode>[] {
  return getCountryOptions(language).flatMap(
    ({ value, label, searchTerms = [] }) =>
      isSupportedCountry(value)
        ? {
            value,
            label,
            detail: isolateLeftToRight(formatCallingCode(value)),
            searchTerms: [...searchTerms, formatCallingCode(value)],
          }
        : [],
  );
}

type Props = { value: CountryCode; onChange: (country: CountryCode) => void };

export default function CallingCodePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isRtl = useIsRtl();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => getCallingCodeOptions(language), [language]);
  const callingCode = formatCallingCode(value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('auth.signIn.selectedCountry', {
          country: getCountryName(value, language),
          callingCode,
        })}
        onPress={openSheet}
        style={[fieldStyles.box, styles.button, isRtl && styles.reversed]}
      >
        <AppText
          language="en"
          variant="bodyLarge"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {value === 'GB' ? 'UK' : value}
        </AppText>
        <AppText
          language="en"
          variant="label"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {callingCode}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title={t('auth.signIn.country')}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: 12 },
  reversed: { flexDirection: 'row-reverse' },
});
