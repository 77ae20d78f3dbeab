import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { ProfileResponse } from '../../api/schema.generated';
import ImageViewer from '../../components/ImageViewer';
import { getPhotoImage } from '../../components/MemberPhoto';
import ScoreBadge from '../../components/ScoreBadge';
import { getCardTitle } from '../../utils/profileCards';
import CoverScreen from './CoverScreen';
import LockedSections from './LockedSections';
import PhotoThumbnails from './PhotoThumbnails';
import ProfileCover from './ProfileCover';
import ProfileSections from './ProfileSections';

type Props = PropsWithChildren<{
  profile: ProfileResponse;
  /** Omits the score and the values comparison, which differ for each viewer. */
  isPreview?: boolean;
  footer: ReactNode;
  onMenuPress?: () => void;
}>;

/** A full or locked profile as a whole screen. `children` are drawn above its sections. */
export default function ProfileView({
  profile: { card, details },
  isPreview = false,
  children,
  ...screenProps
}: Props) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = details?.photos ?? [];
  // Photo access can end while the viewer is open.
  if (viewerIndex !== null && photos.length === 0) {
    setViewerIndex(null);
  }
  const scoreBadge = card.access === 'full' && !isPreview && (
    <ScoreBadge score={card.valuesScore} />
  );

  return (
    <CoverScreen
      title={getCardTitle(card)}
      cover={
        <ProfileCover
          card={card}
          badge={scoreBadge}
          onPhotoPress={() => setViewerIndex(0)}
        />
      }
      {...screenProps}
    >
      {photos.length > 1 && (
        <PhotoThumbnails photos={photos} onSelect={setViewerIndex} />
      )}
      {children}
      {card.access === 'full' && details !== null ? (
        <ProfileSections card={card} details={details} isPreview={isPreview} />
      ) : (
        <LockedSections />
      )}
      {viewerIndex !== null && (
        <ImageViewer
          images={photos.map(photo => getPhotoImage(photo, 'full'))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </CoverScreen>
  );
}
