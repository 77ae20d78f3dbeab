import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValueTag } from '../../api/schema.generated';
import ValueTags from '../shared/ValueTags';

const MAX_TAG_COUNT = 3;

type Props = { tags: ValueTag[] };

/** Shows the tags that fit on one line, shortest label first. */
export default function SharedValuesRow({ tags }: Props) {
  const { t } = useTranslation();
  const getLabelLength = (tag: ValueTag) => t(`options.valueTag.${tag}`).length;
  const sortedTags = [...tags].sort(
    (first, second) => getLabelLength(first) - getLabelLength(second),
  );

  return (
    <View style={styles.line}>
      {/* An invisible tag sets the height at any font size. The tags that wrap are clipped. */}
      <View aria-hidden style={styles.invisible}>
        <ValueTags tags={sortedTags.slice(0, 1)} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <ValueTags tags={sortedTags.slice(0, MAX_TAG_COUNT)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', overflow: 'hidden' },
  invisible: { opacity: 0 },
});
