import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BlockedMember } from '../../api/schema.generated';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import MemberRow from '../../components/MemberRow';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import BlockDialog from '../safety/BlockDialog';
import BlockStatusNote from '../safety/BlockStatusNote';
import ReportSheet from '../safety/ReportSheet';

type Props = { member: BlockedMember };

export default function BlockedMemberCard({ member }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();
  const [openAction, setOpenAction] = useState<'report' | 'unblock'>();
  const name =
    member.displayName ?? t('privacy.blockedMembers.unavailableName');
  const overlayProps = {
    profileId: member.id,
    name,
    onClose: () => setOpenAction(undefined),
  };

  return (
    <Card isPadded={false} style={styles.card}>
      <MemberRow
        avatar={<Avatar profileId={member.id} photo={null} gender={null} />}
        title={name}
        subtitle={t('privacy.blockedMembers.blockedOn', {
          date: formatShortDate(member.blockedAt),
        })}
      />
      <ButtonRow style={styles.actions}>
        <Button
          label={t('safety.menu.report')}
          accessibilityLabel={t('safety.report.title', { name })}
          variant="neutral"
          size="compact"
          onPress={() => setOpenAction('report')}
        />
        <Button
          label={t('safety.menu.unblock')}
          accessibilityLabel={t('privacy.blockedMembers.unblockLabel', {
            name,
          })}
          variant="outline"
          size="compact"
          onPress={() => setOpenAction('unblock')}
        />
      </ButtonRow>
      <BlockStatusNote profileId={member.id} />
      <ReportSheet isOpen={openAction === 'report'} {...overlayProps} />
      <BlockDialog
        action="unblock"
        isOpen={openAction === 'unblock'}
        {...overlayProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
