import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type Props = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** The root of a skeleton, which a screen reader reads as one progress indicator. */
export default function LoadingView({ style, children }: Props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      {children}
    </View>
  );
}
