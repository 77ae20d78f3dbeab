import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MeResponse } from '../../api/schema.generated';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import DataExportDialog from './DataExportDialog';
import DeletionHeader from './DeletionHeader';
import DeletionRow from './DeletionRow';
import SubscriptionWarning from './SubscriptionWarning';

const EFFECT_ICONS = {
  profile: EyeOff,
  chats: MessageCircleOff,
  photos: ImageOff,
  links: Unlink,
  sessions: LogOut,
  records: Trash,
};

function listEffects({
  user,
  profile,
}: MeResponse): (keyof typeof EFFECT_ICONS)[] {
  if (user.role === 'guardian') {
    return ['links', 'sessions', 'records'];
  }
  return profile
    ? ['profile', 'chats', 'photos', 'records']
    : ['sessions', 'records'];
}

type Props = { onBack: () => void; onContinue: () => void };

export default function DeletionEffectsStep({ onBack, onContinue }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<DeletionHeader stepNumber={1} onBack={onBack} />}
    >
      <TwoColorHeading i18nKey="account.deletion.reviewTitle" />
      <SettingsGroup>
        {listEffects(me).map(effect => (
          <DeletionRow
            key={effect}
            icon={EFFECT_ICONS[effect]}
            title={t(`account.deletion.effects.${effect}.title`)}
            description={t(`account.deletion.effects.${effect}.description`)}
          />
        ))}
      </SettingsGroup>
      {me.profile && <SubscriptionWarning />}
      {me.user.status === 'active' && (
        <Card isPadded={false}>
          <DeletionRow
            icon={Download}
            tone="neutral"
            title={t('account.export.title')}
            description={t('account.deletion.exportHint')}
            onPress={() => setIsExportOpen(true)}
          />
          <DataExportDialog
            isOpen={isExportOpen}
            onClose={() => setIsExportOpen(false)}
          />
        </Card>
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
  content: { gap: spacing.md, paddingTop: spacing.xs },
  action: { marginTop: 'auto' },
});
