import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import SettingsGroup from '../../components/SettingsGroup';
import { spacing } from '../../constants/theme';

const COLUMNS = [
  {
    name: 'allowed',
    icon: Check,
    color: 'success',
    permissions: [
      'editProfile',
      'manageInterests',
      'manageShortlist',
      'readChats',
    ],
  },
  {
    name: 'denied',
    icon: X,
    color: 'primary',
    permissions: [
      'sendMessages',
      'changePrivacy',
      'viewPhotos',
      'deleteAccount',
    ],
  },
] as const;

export default function GuardianPermissions() {
  const { t } = useTranslation();

  return (
    <SettingsGroup title={t('guardian.permissions.heading')}>
      <View style={styles.columns}>
        {COLUMNS.map(({ name, icon, color, permissions }) => (
          <View key={name} accessible style={styles.column}>
            <AppText variant="label" color={color}>
              {t(`guardian.permissions.${name}`)}
            </AppText>
            {permissions.map(permission => (
              <View key={permission} style={styles.row}>
                <Icon icon={icon} size={15} color={color} strokeWidth={2.5} />
                <AppText
                  variant="secondary"
                  color="textBody"
                  style={styles.label}
                >
                  {t(`guardian.permissions.${permission}`)}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  column: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
