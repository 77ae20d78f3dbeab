import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  photoVisibilityValues,
  type PhotoVisibility,
} from '../../api/schema.generated';
import RadioRow from '../../components/RadioRow';
import SettingsGroup from '../../components/SettingsGroup';
import { useActor } from '../../hooks/useActor';
import { useOutboxActions, useOutboxItems } from '../../hooks/useOutbox';

const icons = { all: BadgeCheck, accepted: Handshake, request: KeyRound };

export default function PhotoVisibilityOptions() {
  const { t } = useTranslation();
  const { profile } = useActor();
  const { enqueueWrite } = useOutboxActions();
  const queuedItem = useOutboxItems('updatePrivacy')
    .filter(item => item.status !== 'failed' && item.args.photoVisibility)
    .at(-1);
  const selectedValue =
    queuedItem?.args.photoVisibility ?? profile.photoVisibility;

  function selectVisibility(photoVisibility: PhotoVisibility) {
    if (photoVisibility !== selectedValue) {
      enqueueWrite({ type: 'updatePrivacy', args: { photoVisibility } });
    }
  }

  return (
    <SettingsGroup title={t('photos.visibility.title')} role="radiogroup">
      {photoVisibilityValues.map(value => (
        <RadioRow
          key={value}
          icon={icons[value]}
          title={t(`photos.visibility.${value}.title`)}
          description={
            value === selectedValue && queuedItem?.status === 'waiting'
              ? t('photos.visibility.notApplied')
              : t(`photos.visibility.${value}.description`)
          }
          isSelected={value === selectedValue}
          onPress={() => selectVisibility(value)}
        />
      ))}
    </SettingsGroup>
  );
}
