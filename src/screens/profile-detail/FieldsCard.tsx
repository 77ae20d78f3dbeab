import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import UserText from '../../components/UserText';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Field = {
  icon: LucideIcon;
  label: string;
  /** Null omits the field. */
  value: string | null;
};

type Props = { title: string; fields: Field[] };

/** Two fields per row; a field with a long value takes a whole row. */
export default function FieldsCard({ title, fields }: Props) {
  const isLargeText = useIsLargeText();

  return (
    <Card title={title}>
      <View style={styles.grid}>
        {fields.map(
          ({ icon, label, value }) =>
            value !== null && (
              <View key={label} accessible style={styles.field}>
                {!isLargeText && <IconCircle icon={icon} />}
                <View style={styles.text}>
                  <AppText variant="caption" color="textMuted">
                    {label}
                  </AppText>
                  <UserText variant="label" weight="medium">
                    {value}
                  </UserText>
                </View>
              </View>
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minWidth: '49.9%',
    maxWidth: '100%',
    paddingEnd: spacing.xs,
  },
  text: { flexShrink: 1, alignItems: 'flex-start' },
});
