import type { LucideIcon } from 'lucide-react-native';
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
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type {
  GuardianAction,
  GuardianActivityResponse,
} from '../../api/schema.generated';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import StatusPill from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const ICON_BY_ACTION: Record<GuardianAction, LucideIcon> = {
  profile_edited: Pencil,
  photo_added: ImagePlus,
  photo_removed: ImageMinus,
  main_photo_changed: Images,
  interest_sent: Send,
  interest_accepted: Check,
  interest_declined: X,
  interest_withdrawn: Undo2,
  shortlist_entry_added: Bookmark,
  shortlist_entry_removed: BookmarkMinus,
  chat_viewed: Eye,
  chat_list_viewed: Eye,
};

type Props = {
  activity: GuardianActivityResponse;
  style?: StyleProp<ViewStyle>;
};

export default function ActivityRow({ activity, style }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatDayAndTime } = useDateFormat();

  return (
    <View accessible style={[rowStyles.row, style]}>
      {!isLargeText && (
        <IconCircle
          icon={ICON_BY_ACTION[activity.action]}
          tone="neutral"
          size={36}
        />
      )}
      <View style={styles.text}>
        <AppText weight="medium">
          {t(`guardian.activity.actions.${activity.action}`, {
            guardian:
              activity.guardianName ?? t('guardian.activity.formerGuardian'),
            name:
              activity.otherMemberName ?? t('guardian.activity.hiddenMember'),
          })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDayAndTime(activity.createdAt)}
        </AppText>
        {activity.changedFields.length > 0 && (
          <View style={styles.fields}>
            {activity.changedFields.map(field => (
              <StatusPill
                key={field}
                tone="primary"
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
  text: { flex: 1, gap: 1 },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
