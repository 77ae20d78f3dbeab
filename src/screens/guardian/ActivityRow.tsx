import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  GuardianAction,
  GuardianActivityResponse,
} from '../../api/schema.generated';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import RichText from '../../components/RichText';
import StatusPill from '../../components/StatusPill';
import { colors, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const iconPropsByAction: Record<
  GuardianAction,
  ComponentProps<typeof IconCircle>
> = {
  profile_edited: { icon: Pencil, tone: 'warning' },
  photo_added: { icon: ImagePlus, tone: 'warning' },
  photo_removed: { icon: ImageMinus, tone: 'warning' },
  main_photo_changed: { icon: Images, tone: 'warning' },
  interest_sent: { icon: Send, tone: 'primary' },
  interest_accepted: { icon: Check, tone: 'success' },
  interest_declined: { icon: X, tone: 'neutral' },
  interest_withdrawn: { icon: Undo2, tone: 'neutral' },
  shortlist_entry_added: { icon: Bookmark, tone: 'primary' },
  shortlist_entry_removed: { icon: BookmarkMinus, tone: 'neutral' },
  chat_viewed: { icon: Eye, tone: 'info' },
  chat_list_viewed: { icon: Eye, tone: 'info' },
};

type Props = { activity: GuardianActivityResponse; isLast: boolean };

/** One entry of a timeline. With large text, a divider replaces its icon and connector. */
export default function ActivityRow({ activity, isLast }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatDayAndTime } = useDateFormat();

  return (
    <View
      accessible
      style={[styles.row, isLargeText && !isLast && styles.divided]}
    >
      {!isLargeText && (
        <View style={styles.marker}>
          <IconCircle {...iconPropsByAction[activity.action]} />
          {!isLast && <View style={styles.connector} />}
        </View>
      )}
      <View style={[styles.text, !isLast && styles.spaced]}>
        <RichText
          i18nKey={`guardian.activity.actions.${activity.action}`}
          values={{
            guardian:
              activity.guardianName ?? t('guardian.activity.formerGuardian'),
            name:
              activity.otherMemberName ?? t('guardian.activity.hiddenMember'),
          }}
          color="textBody"
          boldColor="textPrimary"
        />
        <AppText variant="caption" color="textMuted">
          {formatDayAndTime(activity.createdAt)}
        </AppText>
        {activity.changedFields.length > 0 && (
          <View style={styles.fields}>
            {activity.changedFields.map(field => (
              <StatusPill
                key={field}
                label={t(`guardian.activity.fields.${field}`)}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  divided: {
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderInput,
  },
  marker: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.borderInput,
  },
  text: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.xl },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
