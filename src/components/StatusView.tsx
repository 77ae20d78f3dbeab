import type { ImageProps } from 'expo-image';
import type { ComponentProps, PropsWithChildren } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Illustration from './Illustration';

type Props = PropsWithChildren<{
  illustration: ImageProps['source'];
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
  refreshControl?: ScrollViewProps['refreshControl'];
}>;

export default function StatusView({
  illustration,
  title,
  message,
  action,
  refreshControl,
  children,
}: Props) {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration source={illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="bodyLarge" color="textMuted" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 300 },
  action: { minWidth: 160, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
