import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import IconCircle from '../../components/IconCircle';
import { useActorQuery } from '../../hooks/useActor';
import { useIsWriteDelayed } from '../../hooks/useIsWriteDelayed';
import { useOutboxActions } from '../../hooks/useOutbox';
import { getCardName, type VisibleProfileCard } from '../../utils/profileCards';
import { useShortlistWrites } from './useShortlistWrites';

type Props = {
  /** A locked card must come from the shortlist, because a locked profile cannot be added. */
  card: VisibleProfileCard;
  isLabelVisible?: boolean;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export default function ShortlistButton({
  card,
  isLabelVisible = false,
  size,
  style,
}: Props) {
  const { t } = useTranslation();
  const actorQuery = useActorQuery();
  const { enqueueWrite } = useOutboxActions();
  const write = useShortlistWrites()
    .filter(({ args }) => args.profileId === card.id)
    .at(-1);
  const isShortlisted =
    write?.args.isShortlisted ??
    (card.access === 'locked' || card.isShortlisted);
  const isWaiting = useIsWriteDelayed(write);
  const name = getCardName(card);
  const label = t(isShortlisted ? 'shortlist.remove' : 'shortlist.add', {
    name,
  });
  const accessibilityLabel = isWaiting
    ? t('shortlist.waitingLabel', { label })
    : label;

  function toggleShortlisted() {
    enqueueWrite({
      type: 'setShortlisted',
      args: {
        ...actorQuery,
        profileId: card.id,
        isShortlisted: !isShortlisted,
      },
      memberName: name,
    });
  }

  if (isLabelVisible) {
    return (
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        icon={isWaiting ? Clock : Bookmark}
        variant="neutral"
        size="compact"
        onPress={toggleShortlisted}
      />
    );
  }
  return (
    <View style={style}>
      <IconButton
        icon={Bookmark}
        label={accessibilityLabel}
        variant="surface"
        size={size}
        isActive={isShortlisted}
        onPress={toggleShortlisted}
      />
      {isWaiting && (
        <View style={styles.waitingBadge}>
          <IconCircle icon={Clock} tone="warning" size={20} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waitingBadge: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    pointerEvents: 'none',
  },
});
