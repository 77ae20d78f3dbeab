import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FullProfileCard, ValueTag } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import LatticeBackground from '../../components/LatticeBackground';
import UserText from '../../components/UserText';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import ProfileAvatar from '../shared/ProfileAvatar';
import ScoreStar from './ScoreStar';
import ValueRows from './ValueRows';

const AVATAR_SIZE = 72;

function NamedAvatar({ name, children }: PropsWithChildren<{ name: string }>) {
  return (
    <View style={styles.namedAvatar}>
      <View style={styles.avatarRing}>{children}</View>
      <UserText
        weight="semiBold"
        color="onPrimary"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {name}
      </UserText>
    </View>
  );
}

type Props = { card: FullProfileCard; memberTags: ValueTag[] };

export default function ValuesComparison({ card, memberTags }: Props) {
  const { t } = useTranslation();
  const { profile, role } = useActor();
  const keyPrefix = `profileDetail.comparison.${role}` as const;
  const viewer = { name: profile.displayName };
  const isUnshared = (tag: ValueTag) => !card.sharedValues.includes(tag);

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <LatticeBackground />
        <AppText role="heading" variant="section" color="onPrimary" isCentered>
          {t(`${keyPrefix}.title`, {
            sharedCount: card.sharedValues.length,
            count: Math.min(memberTags.length, profile.values.length),
          })}
        </AppText>
        <View style={styles.avatars}>
          <NamedAvatar name={t(`${keyPrefix}.viewer`, viewer)}>
            <Avatar
              profileId={profile.id}
              photo={profile.photos[0]}
              gender={profile.gender}
              size={AVATAR_SIZE}
            />
          </NamedAvatar>
          <ScoreStar score={card.valuesScore} />
          <NamedAvatar name={card.displayName}>
            <ProfileAvatar card={card} size={AVATAR_SIZE} />
          </NamedAvatar>
        </View>
      </View>
      <View role="list" style={styles.rows}>
        <ValueRows
          tags={card.sharedValues}
          ownerLabel={t(`${keyPrefix}.shared`)}
          isShared
        />
        <ValueRows
          tags={memberTags.filter(isUnshared)}
          ownerLabel={t('profileDetail.comparison.memberOnly', {
            name: card.displayName,
          })}
        />
        <ValueRows
          tags={profile.values.filter(isUnshared)}
          ownerLabel={t(`${keyPrefix}.viewerOnly`, viewer)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
    backgroundColor: colors.primary,
  },
  avatars: { flexDirection: 'row', alignItems: 'flex-start' },
  namedAvatar: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
  },
  avatarRing: {
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  // The negative margin moves the last row's border outside the card, which clips it.
  rows: { marginBottom: -1, paddingHorizontal: spacing.lg },
});
