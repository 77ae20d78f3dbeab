import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGetDocumentQuery } from '../../api/documentsApi';
import type {
  DocumentResponse,
  DocumentSlug,
} from '../../api/schema.generated';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import QueryView from '../shared/QueryView';
import ContactCard from './ContactCard';
import DocumentSkeleton from './DocumentSkeleton';

type Props = {
  slug: DocumentSlug;
  headerTitle: string;
  children(document: DocumentResponse): ReactNode;
};

/** Loads the document `slug` in the interface language, and ends it with the operator's contact. */
export default function DocumentLayout({ slug, headerTitle, children }: Props) {
  const navigation = useNavigation();
  const query = useGetDocumentQuery({ slug, language: useLanguage() });

  return (
    <Screen
      gutter="none"
      header={<Header title={headerTitle} onBack={navigation.goBack} />}
    >
      <QueryView
        query={query}
        skeleton={<DocumentSkeleton isCollapsed={slug === 'help'} />}
      >
        {document => (
          <ScrollView contentContainerStyle={styles.content}>
            {children(document)}
            <ContactCard emailAddress={document.supportEmail} />
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
