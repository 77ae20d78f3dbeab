import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import AppText from './AppText';

type Props = PropsWithChildren<{
  title: string;
  description?: string;
  titleColor?: ColorName;
}>;

/** The title and description that fill the middle of a row. */
export default function RowText({
  title,
  description,
  titleColor,
  children,
}: Props) {
  return (
    <View style={styles.text}>
      <AppText variant="label" color={titleColor}>
        {title}
      </AppText>
      {description ? (
        <AppText variant="secondary" color="textMuted">
          {description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
});
