import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DocumentType } from '../../api/verificationApi';
import AppText from '../../components/AppText';
import MediaHeader from '../../components/MediaHeader';
import Screen from '../../components/Screen';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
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
      isFooterPinned
      header={
        <MediaHeader
          title={t(`verification.documents.${type}.title`)}
          onClose={onClose}
        />
      }
      footer={<View style={styles.footer}>{footer}</View>}
      contentStyle={styles.content}
    >
      <View style={styles.frame}>{children}</View>
      <AppText
        variant="bodyLarge"
        color="onPrimary"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.instruction}
      >
        {instruction}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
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
