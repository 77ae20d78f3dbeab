import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = {
  tone: 'info' | 'neutral';
  icon: LucideIcon;
  title: string;
  message?: string;
};

/** With large text, `message` would cover the thread, so it opens in a dialog. */
export default function ThreadBanner({ tone, icon, title, message }: Props) {
  const { t } = useTranslation();
  const isCollapsed = useIsLargeText() && message !== undefined;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const showMessageAction = {
    label: t('chat.banner.showDetails'),
    onPress: () => setIsDialogOpen(true),
  };

  function closeDialog() {
    setIsDialogOpen(false);
  }

  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        isFullBleed
        title={title}
        message={isCollapsed ? undefined : message}
        action={isCollapsed ? showMessageAction : undefined}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={icon}
        title={title}
        message={message}
        footer={
          <Button
            label={t('common.close')}
            variant="neutral"
            size="compact"
            isPinned
            onPress={closeDialog}
          />
        }
        onClose={closeDialog}
      />
    </>
  );
}
