import { StyleSheet, View } from 'react-native';
import type { ChatResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { colors, radii, spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import ProfileAvatar from '../shared/ProfileAvatar';
import { useOpeningSentences } from './useOpeningSentences';

type Props = { chat: ChatResponse };

export default function ThreadOpening({ chat }: Props) {
  const { profile } = useActor();
  const sentences = useOpeningSentences(chat);

  return (
    <View style={styles.opening}>
      {chat.otherProfile.access === 'full' && (
        <View aria-hidden style={styles.avatars}>
          <ProfileAvatar card={chat.otherProfile} />
          <View style={styles.overlappingAvatar}>
            <Avatar
              profileId={profile.id}
              photo={profile.photos[0]}
              gender={profile.gender}
            />
          </View>
        </View>
      )}
      <AppText variant="secondary" color="textMuted" isCentered>
        {sentences.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  opening: {
    alignSelf: 'center',
    maxWidth: 300,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  avatars: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
  overlappingAvatar: {
    marginStart: -spacing.md,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
