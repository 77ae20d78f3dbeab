import { useTranslation } from 'react-i18next';
import MemberPhoto from '../../components/MemberPhoto';
import PhotoPlaceholder from '../../components/PhotoPlaceholder';
import { useActor } from '../../hooks/useActor';
import type { VisibleProfileCard } from '../../utils/profileCards';

type Props = {
  card: VisibleProfileCard;
  layout: 'card' | 'cover';
  captionHeight?: number;
};

/** Fills its parent with the main photo of `card`, or with a placeholder that states why it is hidden. */
export default function ProfilePhoto({ card, layout, captionHeight }: Props) {
  const { t } = useTranslation();
  const { otherMemberGender, profile } = useActor();

  if (card.access === 'full' && card.mainPhoto !== null) {
    const size = layout === 'cover' ? 'full' : 'card';
    return <MemberPhoto photo={card.mainPhoto} size={size} />;
  }

  const gender = card.id === profile.id ? profile.gender : otherMemberGender;
  const reason = card.access === 'full' ? card.photoAccess : 'locked';

  return (
    <PhotoPlaceholder
      profileId={card.id}
      gender={gender}
      message={t(`discover.photoPlaceholder.${reason}`)}
      layout={layout}
      captionHeight={captionHeight}
    />
  );
}
