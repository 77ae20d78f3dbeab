import { StyleSheet, View } from 'react-native';
import type { DocumentSlug } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import LatticeBackground from '../../components/LatticeBackground';
import { colors, radii, spacing } from '../../constants/theme';
import { DOCUMENT_ICONS } from './documentIcons';

type Props = { slug: DocumentSlug; title: string; summary: string };

export default function DocumentCover({ slug, title, summary }: Props) {
  return (
    <View style={styles.cover}>
      <LatticeBackground />
      <IconCircle icon={DOCUMENT_ICONS[slug]} tone="surface" size={44} />
      <AppText
        role="heading"
        variant="title"
        weight="bold"
        color="onPrimary"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onPrimary">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    gap: spacing.xs,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radii.section,
    backgroundColor: colors.primary,
  },
  title: { marginTop: spacing.sm },
});
