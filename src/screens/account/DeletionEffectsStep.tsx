import Crown from 'lucide-react-native/icons/crown';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useServices } from '../../services/ServicesContext';
import ManageSubscriptionButton from '../premium/ManageSubscriptionButton';
import DeletionEffectRow from './DeletionEffectRow';
import DeletionHeader from './DeletionHeader';
import DownloadDataRow from './DownloadDataRow';

const EFFECT_ICONS = {
  profile: EyeOff,
  chats: MessageCircleOff,
  photos: ImageOff,
  links: Unlink,
  sessions: LogOut,
  records: Trash,
};

const EFFECTS_BY_ACCOUNT_TYPE = {
  withProfile: ['profile', 'chats', 'photos', 'records'],
  withoutProfile: ['sessions', 'records'],
  guardian: ['links', 'sessions', 'records'],
} as const;

type Props = { onBack: () => void; onContinue: () => void };

export default function DeletionEffectsStep({ onBack, onContinue }: Props) {
  const { t } = useTranslation();
  const { user, profile } = useMe();
  const { billing } = useServices();
  const profileState = profile ? 'withProfile' : 'withoutProfile';
  const accountType = user.role === 'guardian' ? 'guardian' : profileState;

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<DeletionHeader stepNumber={1} onBack={onBack} />}
    >
      <TwoColorHeading i18nKey="account.deletion.reviewTitle" />
      <SettingsGroup>
        {EFFECTS_BY_ACCOUNT_TYPE[accountType].map(effect => (
          <DeletionEffectRow
            key={effect}
            icon={EFFECT_ICONS[effect]}
            title={t(`account.deletion.effects.${effect}.title`)}
            description={t(`account.deletion.effects.${effect}.description`)}
          />
        ))}
      </SettingsGroup>
      {/* Shown without Premium too, because a store keeps retrying a failed renewal. */}
      {profile && (
        <Card isTinted={user.isPremium} isPadded={false}>
          <DeletionEffectRow
            icon={Crown}
            tone={user.isPremium ? 'solid' : 'neutral'}
            title={
              user.isPremium
                ? t('account.deletion.subscription.activeTitle')
                : t('account.deletion.subscription.title')
            }
            description={t('account.deletion.subscription.description')}
          />
          {user.isPremium && billing && (
            <View style={styles.subscriptionAction}>
              <ManageSubscriptionButton
                store={billing.store}
                variant="outline"
              />
            </View>
          )}
        </Card>
      )}
      {user.status === 'active' && (
        <SettingsGroup>
          <DownloadDataRow />
        </SettingsGroup>
      )}
      {/* Not a fixed footer, so that the member scrolls past every effect first. */}
      <Button
        label={t('common.continue')}
        onPress={onContinue}
        style={styles.action}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  action: { marginTop: 'auto' },
  subscriptionAction: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
