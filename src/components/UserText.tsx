import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import {
  detectTextLanguage,
  getLanguageDirection,
} from '../utils/textDirection';
import AppText, { type AppTextProps } from './AppText';

type Props = Omit<AppTextProps, 'children' | 'language'> & { children: string };

/** Text that a member wrote: its direction and typeface follow its content. */
export default function UserText({ children, style, ...textProps }: Props) {
  const interfaceLanguage = useLanguage();
  const language = detectTextLanguage(children, interfaceLanguage);
  const opposesLayout =
    getLanguageDirection(language) !== getLanguageDirection(interfaceLanguage);

  return (
    <AppText
      language={language}
      style={[opposesLayout && !textProps.isCentered && styles.opposite, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android ignores writingDirection, and its "right" means the end of the layout direction.
  opposite: { textAlign: Platform.OS === 'android' ? 'right' : 'auto' },
});
