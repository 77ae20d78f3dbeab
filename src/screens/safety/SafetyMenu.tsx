import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MenuSheet, { type MenuItem } from '../../components/MenuSheet';
import { useActor } from '../../hooks/useActor';
import { getCardName, type ProfileCard } from '../../utils/profileCards';
import BlockDialog from './BlockDialog';
import ReportSheet from './ReportSheet';

const BLOCK_ACTIONS = ['block', 'unblock'] as const;

const icons = { report: Flag, block: Ban, unblock: UserRoundCheck };

type Action = keyof typeof icons;

type Props = {
  card: ProfileCard;
  /** The chat whose latest messages a report attaches. */
  interestId?: string;
  isOpen: boolean;
  onClose: () => void;
};

/** Keep it mounted while `isOpen` is false: the chosen action opens after the menu has closed. */
export default function SafetyMenu({
  card,
  interestId,
  isOpen,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { isGuardian } = useActor();
  const [openAction, setOpenAction] = useState<Action>();
  const name = getCardName(card);
  const actions = listActions(card, isGuardian);
  const items = actions.map<MenuItem>(action => ({
    icon: icons[action],
    label: t(`safety.menu.${action}`),
    description: t(`safety.menu.${action}Description`),
    isDestructive: action === 'block',
    onPress: () => setOpenAction(action),
  }));

  return (
    <>
      <MenuSheet isOpen={isOpen} title={name} items={items} onClose={onClose} />
      <ReportSheet
        key={card.id}
        profileId={card.id}
        name={name}
        interestId={interestId}
        isOpen={openAction === 'report'}
        onClose={() => setOpenAction(undefined)}
        onBlock={
          actions.includes('block') ? () => setOpenAction('block') : undefined
        }
      />
      {BLOCK_ACTIONS.map(action => (
        <BlockDialog
          key={action}
          action={action}
          profileId={card.id}
          name={name}
          isOpen={openAction === action}
          onClose={() => setOpenAction(undefined)}
        />
      ))}
    </>
  );
}

function listActions(card: ProfileCard, isGuardian: boolean): Action[] {
  if (isGuardian) {
    return ['report'];
  }
  const isBlocked = card.access === 'unavailable' && card.isBlocked;
  return ['report', isBlocked ? 'unblock' : 'block'];
}
