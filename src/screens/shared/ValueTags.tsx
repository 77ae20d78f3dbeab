import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValueTag } from '../../api/schema.generated';
import Tag from '../../components/Tag';

type Props = { tags: ValueTag[] };

export default function ValueTags({ tags }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Tag key={tag} label={t(`options.valueTag.${tag}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
