import { Image } from 'expo-image';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberRole } from '../../api/authApi';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import LatticeBackground from '../../components/LatticeBackground';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { roleImages } from './roleImages';

type Props = { role: MemberRole; onPress: () => void };

export default function RoleCard({ role, onPress }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={onPress} style={styles.fill}>
      <Card isPadded={false} style={styles.fill}>
        <View aria-hidden style={styles.illustration}>
          <LatticeBackground />
          <Image
            source={roleImages[role]}
            contentFit="contain"
            style={styles.image}
          />
        </View>
        <View style={styles.caption}>
          <View style={styles.text}>
            <AppText variant="section">{t(`auth.role.${role}.title`)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {t(`auth.role.${role}.description`)}
            </AppText>
          </View>
          {!isLargeText && <IconCircle icon={ArrowRight} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  illustration: {
    flexGrow: 1,
    minHeight: 84,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  // The negative offset crops the bar at the base of the artwork.
  image: { position: 'absolute', top: '6%', bottom: '-5%', width: '100%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
