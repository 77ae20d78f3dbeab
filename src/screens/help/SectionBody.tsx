import { StyleSheet, View } from 'react-native';
import type { DocumentSection } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';

type Props = { section: DocumentSection };

export default function SectionBody({ section: { paragraph, items } }: Props) {
  return (
    <View style={styles.body}>
      {paragraph ? (
        <AppText selectable variant="bodyLarge" color="textBody">
          {paragraph}
        </AppText>
      ) : null}
      {items.map(item => (
        <View key={item} style={styles.item}>
          <AppText
            aria-hidden
            variant="bodyLarge"
            weight="bold"
            color="primary"
          >
            •
          </AppText>
          <AppText
            selectable
            variant="bodyLarge"
            color="textBody"
            style={styles.itemText}
          >
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: 10 },
  itemText: { flex: 1 },
});
