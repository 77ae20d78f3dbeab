import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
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

/** Runs the chosen item after the sheet has closed, because iOS cannot present two modals at once. */
export default function MenuSheet({ items, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const chosenItemRef = useRef<MenuItem>(null);

  function chooseItem(item: MenuItem) {
    chosenItemRef.current = item;
    sheetProps.onClose();
  }

  function runChosenItem() {
    const item = chosenItemRef.current;
    chosenItemRef.current = null;
    item?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenItem}>
      <View>
        {items.map(item => (
          <Touchable
            key={item.label}
            aria-label={item.label}
            accessibilityHint={item.description}
            onPress={() => chooseItem(item)}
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
