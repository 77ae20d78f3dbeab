import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';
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
          {sections.map(section => (
            <View key={section.heading} style={styles.section}>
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
});
