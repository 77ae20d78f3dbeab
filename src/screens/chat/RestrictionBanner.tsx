import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export type RestrictionBannerProps = { title: string; message?: string };

/** With large text, `message` would cover the thread, so it opens in a dialog. */
export default function RestrictionBanner({
  title,
  message,
}: RestrictionBannerProps) {
  const { t } = useTranslation();
  const isCollapsed = useIsLargeText() && message !== undefined;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  useAnnouncement(title);
  const showMessageAction = {
    label: t('chat.restriction.showReason'),
    onPress: () => setIsDialogOpen(true),
  };

  function closeDialog() {
    setIsDialogOpen(false);
  }

  return (
    <>
      <Banner
        isPinned
        tone="neutral"
        icon={LockKeyhole}
        title={title}
        message={isCollapsed ? undefined : message}
        action={isCollapsed ? showMessageAction : undefined}
      />
      <Dialog
        isOpen={isDialogOpen}
        title={title}
        message={message}
        onClose={closeDialog}
      >
        <Button
          label={t('common.close')}
          variant="neutral"
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}
