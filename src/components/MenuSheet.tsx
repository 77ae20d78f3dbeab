import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useDeferredAction } from '../hooks/useDeferredAction';
import Button from './Button';
import IconCircle from './IconCircle';
import RowText from './RowText';
import Sheet, { type SheetProps } from './Sheet';
import Touchable from './Touchable';

export type MenuItem = {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = Pick<SheetProps, 'isOpen' | 'title' | 'message' | 'onClose'> & {
  items: readonly MenuItem[];
};

export default function MenuSheet({ items, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const { closeSheet, runDeferredAction } = useDeferredAction(
    sheetProps.onClose,
  );

  return (
    <Sheet {...sheetProps} onClosed={runDeferredAction}>
      <View>
        {items.map(item => (
          <Touchable
            key={item.label}
            aria-label={item.label}
            accessibilityHint={item.description}
            onPress={() => closeSheet(item.onPress)}
            style={styles.item}
          >
            <IconCircle
              icon={item.icon}
              tone={item.isDestructive ? 'primary' : 'neutral'}
              size={42}
            />
            <RowText
              title={item.label}
              description={item.description}
              titleColor={item.isDestructive ? 'primary' : 'textPrimary'}
            />
          </Touchable>
        ))}
      </View>
      {/* A sheet with a title has a close button. */}
      {!sheetProps.title && (
        <Button
          label={t('common.cancel')}
          variant="neutral"
          onPress={sheetProps.onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
