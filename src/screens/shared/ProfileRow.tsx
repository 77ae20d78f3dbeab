import type { ComponentProps } from 'react';
import MemberRow from '../../components/MemberRow';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getCardSubtitle,
  getCardTitle,
  type ProfileCard,
} from '../../utils/profileCards';
import ProfileAvatar from './ProfileAvatar';

type Props = Partial<ComponentProps<typeof MemberRow>> & { card: ProfileCard };

/** A MemberRow whose avatar, title and subtitle default to those of `card`. */
export default function ProfileRow({ card, ...rowProps }: Props) {
  const language = useLanguage();

  return (
    <MemberRow
      avatar={<ProfileAvatar card={card} />}
      title={getCardTitle(card)}
      subtitle={getCardSubtitle(card, language)}
      {...rowProps}
    />
  );
}
