import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import DocumentCover from './DocumentCover';
import DocumentLayout from './DocumentLayout';
import SectionBody from './SectionBody';

export default function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const { slug } = route.params;

  return (
    <DocumentLayout slug={slug} headerTitle={t('legal.documents')}>
      {({ title, summary, sections }) => (
        <>
          <DocumentCover slug={slug} title={title} summary={summary} />
          {sections.map((section, index) => (
            <View
              key={section.heading}
              style={[styles.section, index > 0 && styles.dividedSection]}
            >
              <AppText role="heading" variant="header">
                {section.heading}
              </AppText>
              <SectionBody section={section} />
            </View>
          ))}
        </>
      )}
    </DocumentLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingHorizontal: spacing.xs },
  dividedSection: {
    paddingTop: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
  },
});
