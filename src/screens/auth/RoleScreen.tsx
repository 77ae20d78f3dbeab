import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberRole } from '../../api/authApi';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import SettingsButton from '../shared/SettingsButton';
import BrandHeader from './BrandHeader';
import RoleCard from './RoleCard';

const ROLES: MemberRole[] = ['candidate', 'guardian'];

export default function RoleScreen({ navigation }: ScreenProps<'Role'>) {
  const { t } = useTranslation();

  return (
    <Screen
      isScrollable
      gutter="wide"
      contentStyle={styles.content}
      header={<BrandHeader trailing={<SettingsButton />} />}
    >
      <View style={styles.heading}>
        <TwoColorHeading i18nKey="auth.role.title" />
        <AppText variant="bodyLarge" color="textMuted">
          {t('auth.role.message')}
        </AppText>
      </View>
      {ROLES.map(role => (
        <RoleCard
          key={role}
          role={role}
          onPress={() => navigation.navigate('Consent', { role })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  heading: { gap: 2, paddingTop: spacing.sm },
});
