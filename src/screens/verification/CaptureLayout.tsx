import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DocumentType } from '../../api/verificationApi';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {
  colors,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '../../constants/theme';

type Props = PropsWithChildren<{
  type: DocumentType;
  instruction: string;
  footer: ReactNode;
  onClose(): void;
}>;

/** The dark frame around the camera and around the review of its photo. */
export default function CaptureLayout({
  type,
  instruction,
  footer,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();

  return (
    <Screen
      isScrollable
      background="backgroundMedia"
      statusBarStyle="light"
      hasFooterBorder={false}
      header={
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={t('common.close')}
            variant="onPrimary"
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="header"
            color="onPrimary"
            isCentered
            style={styles.title}
          >
            {t(`verification.documents.${type}.title`)}
          </AppText>
        </View>
      }
      footer={<View style={styles.footer}>{footer}</View>}
      contentStyle={styles.content}
    >
      <View style={styles.frame}>{children}</View>
      <AppText
        variant="bodyLarge"
        color="onPrimary"
        isCentered
        style={styles.instruction}
      >
        {instruction}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: 13,
  },
  title: { flex: 1, marginEnd: MIN_TOUCH_TARGET_SIZE },
  content: { gap: spacing.lg, paddingBottom: spacing.xs },
  frame: {
    flexGrow: 1,
    minHeight: 240,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.textPrimary,
  },
  instruction: { paddingHorizontal: spacing.md },
  footer: { minHeight: 76, justifyContent: 'center' },
});
