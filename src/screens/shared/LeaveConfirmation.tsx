import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';

type Props = { isRequired: boolean; title: string; message: string };

/** Asks before any navigation removes the current screen, while `isRequired`. */
export default function LeaveConfirmation({
  isRequired,
  title,
  message,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isRequired, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      icon={TriangleAlert}
      title={title}
      message={message}
      confirmLabel={t('profile.leave.confirm')}
      cancelLabel={t('profile.leave.cancel')}
      confirmVariant="destructive"
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
