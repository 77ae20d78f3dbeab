import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useSendPhotoRequestMutation } from '../../api/photoRequestsApi';
import { patchProfileCard } from '../../api/profileCache';
import type { PhotoAccess } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import { spacing } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ProfileCard } from '../../utils/profileCards';

const iconPropsByAccess = {
  on_request: { icon: Images, tone: 'primary' },
  request_pending: { icon: Clock, tone: 'warning' },
  request_denied: { icon: EyeOff, tone: 'neutral' },
} as const;

type Props = { card: ProfileCard };

/** Renders nothing unless the photos of `card` are hidden behind a request. */
export default function PhotoRequestCard({ card }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const [sendPhotoRequest, { error, isLoading }] =
    useSendPhotoRequestMutation();

  if (card.access !== 'full' || !isRequestAccess(card.photoAccess)) {
    return null;
  }
  const textValues = { name: card.displayName, context: card.gender };

  async function requestPhotos() {
    const { data } = await sendPhotoRequest({ toProfileId: card.id });
    if (data !== undefined) {
      dispatch(patchProfileCard({}, card.id, data));
    }
  }

  return (
    <Card>
      <View accessible aria-live="polite" style={styles.summary}>
        {!isLargeText && (
          <IconCircle {...iconPropsByAccess[card.photoAccess]} />
        )}
        <RowText
          title={t(
            `privacy.photoRequestCard.${card.photoAccess}.title`,
            textValues,
          )}
          description={t(
            `privacy.photoRequestCard.${card.photoAccess}.message`,
            textValues,
          )}
        />
      </View>
      {card.photoAccess === 'on_request' && (
        <>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <Button
            label={t('privacy.photoRequestCard.request')}
            icon={KeyRound}
            variant="outline"
            size="compact"
            isBusy={isLoading}
            onPress={requestPhotos}
          />
        </>
      )}
    </Card>
  );
}

function isRequestAccess(
  photoAccess: PhotoAccess,
): photoAccess is keyof typeof iconPropsByAccess {
  return photoAccess in iconPropsByAccess;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
