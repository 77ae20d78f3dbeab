import type {
  FullProfileCard,
  LockedProfileCard,
  UnavailableProfileCard,
} from '../api/schema.generated';
import i18n from '../i18n/i18n';
import type { Language } from '../i18n/languages';
import { getCountryName } from './countries';
import { getSectLabel } from './optionLabels';

export type VisibleProfileCard = FullProfileCard | LockedProfileCard;

export type ProfileCard = VisibleProfileCard | UnavailableProfileCard;

export function getCardName(card: ProfileCard): string {
  if (card.access === 'locked') {
    return i18n.t('discover.card.initial', { initial: card.initial });
  }
  return card.displayName ?? i18n.t('discover.card.deletedMember');
}

/** Returns the name, with the age if `card` has one. */
export function getCardTitle(card: ProfileCard): string {
  if (card.access === 'unavailable') {
    return getCardName(card);
  }
  const name = card.access === 'locked' ? card.initial : card.displayName;
  return i18n.t('common.nameAndAge', { name, age: card.age });
}

export function getCardSubtitle(card: ProfileCard, language: Language): string {
  switch (card.access) {
    case 'full':
      return i18n.t(
        card.sect === 'undisclosed'
          ? 'discover.card.subtitleWithoutSect'
          : 'discover.card.subtitle',
        {
          city: card.city,
          sect: getSectLabel(card.sect, card.gender),
          occupation: card.occupation,
        },
      );
    case 'locked':
      return i18n.t('discover.card.lockedSubtitle', {
        country: getCountryName(card.country, language),
      });
    case 'unavailable':
      return i18n.t('discover.card.unavailable');
  }
}
