import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  type ColorName,
} from '../../constants/theme';
import type { FontWeight } from '../../constants/typography';
import type { MessageStatus } from './threadRows';

type Appearance = { icon: LucideIcon; color: ColorName; weight: FontWeight };

const appearances: Record<MessageStatus, Appearance> = {
  waiting: { icon: Clock, color: 'textMuted', weight: 'regular' },
  sent: { icon: Check, color: 'textMuted', weight: 'regular' },
  delivered: { icon: CheckCheck, color: 'textMuted', weight: 'regular' },
  read: { icon: CheckCheck, color: 'info', weight: 'medium' },
  failed: { icon: CircleAlert, color: 'primary', weight: 'medium' },
};

type Props = { status: MessageStatus };

export default function MessageStatusLabel({ status }: Props) {
  const { t } = useTranslation();
  const { icon, color, weight } = appearances[status];

  return (
    <View style={styles.label}>
      <Icon icon={icon} size={iconSizes.sm} color={color} />
      <AppText
        variant="caption"
        weight={weight}
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(`chat.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
