import type { ComponentProps } from 'react';
import Avatar from '../../components/Avatar';
import type { ProfileCard } from '../../utils/profileCards';

type Props = Pick<ComponentProps<typeof Avatar>, 'size' | 'shape'> & {
  card: ProfileCard;
};

export default function ProfileAvatar({ card, ...avatarProps }: Props) {
  const isFull = card.access === 'full';

  return (
    <Avatar
      profileId={card.id}
      photo={isFull ? card.mainPhoto : null}
      gender={isFull ? card.gender : null}
      {...avatarProps}
    />
  );
}
