import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentSection } from '../../api/schema.generated';
import Icon from '../../components/Icon';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import SectionBody from './SectionBody';

type Props = { section: DocumentSection };

export default function QuestionRow({ section }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <RowText
          title={section.heading}
          titleColor={isExpanded ? 'primary' : 'textPrimary'}
        />
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color={isExpanded ? 'primary' : 'borderControl'}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          <SectionBody section={section} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
