import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import lockedIllustration from '../../assets/images/illustrations/locked-profile.webp';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import StatusView from '../../components/StatusView';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import ContactCard from '../help/ContactCard';
import { DOCUMENT_ICONS } from '../help/documentIcons';
import AccountActions from './AccountActions';

export default function AccountBlockedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supportEmail } = useMe();

  return (
    <Screen gutter="none">
      <StatusView
        illustration={lockedIllustration}
        title={t('account.blocked.title')}
        message={t('account.blocked.message')}
      >
        <View style={styles.actions}>
          <ContactCard emailAddress={supportEmail} />
          <SettingsGroup>
            <SettingsRow
              icon={DOCUMENT_ICONS['community-rules']}
              label={t('account.blocked.rules')}
              onPress={() =>
                navigation.navigate('Document', { slug: 'community-rules' })
              }
            />
          </SettingsGroup>
          <AccountActions />
        </View>
      </StatusView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
