import { useTranslation } from 'react-i18next';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import type { ScreenProps } from '../../navigation/types';
import DocumentCover from './DocumentCover';
import { DOCUMENT_ICONS } from './documentIcons';
import DocumentLayout from './DocumentLayout';
import QuestionRow from './QuestionRow';

export default function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();

  return (
    <DocumentLayout slug="help" headerTitle={t('settings.help')}>
      {({ summary, sections, otherDocuments }) => (
        <>
          <DocumentCover
            slug="help"
            title={t('legal.helpTitle')}
            summary={summary}
          />
          <SettingsGroup title={t('legal.questions')}>
            {sections.map(section => (
              <QuestionRow key={section.heading} section={section} />
            ))}
          </SettingsGroup>
          <SettingsGroup title={t('legal.documents')}>
            {otherDocuments.map(({ slug, title }) => (
              <SettingsRow
                key={slug}
                icon={DOCUMENT_ICONS[slug]}
                label={title}
                onPress={() => navigation.navigate('Document', { slug })}
              />
            ))}
          </SettingsGroup>
        </>
      )}
    </DocumentLayout>
  );
}
