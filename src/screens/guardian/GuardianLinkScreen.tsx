import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useGetGuardianLinksQuery,
  useListGuardianActivityInfiniteQuery,
} from '../../api/guardianLinksApi';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/types';
import EmptyRow from '../shared/EmptyRow';
import QueryView from '../shared/QueryView';
import StaleDataNote from '../shared/StaleDataNote';
import GuardianLinkSkeleton from './GuardianLinkSkeleton';
import GuardianPermissions from './GuardianPermissions';
import InviteCard from './InviteCard';
import LinkedGuardianRow from './LinkedGuardianRow';
import RecentActivity from './RecentActivity';

export default function GuardianLinkScreen({
  navigation,
}: ScreenProps<'GuardianLink'>) {
  const { t } = useTranslation();
  const linksQuery = useGetGuardianLinksQuery();
  const activityQuery = useListGuardianActivityInfiniteQuery();
  const refreshControl = useRefreshControl(() =>
    Promise.all([linksQuery.refetch(), activityQuery.refetch()]),
  );

  return (
    <Screen
      isScrollable
      refreshControl={refreshControl}
      contentStyle={styles.content}
      header={
        <Header title={t('guardian.link.title')} onBack={navigation.goBack} />
      }
    >
      <QueryView query={linksQuery} skeleton={<GuardianLinkSkeleton />}>
        {({ invite, guardians }) => (
          <>
            <StaleDataNote query={linksQuery} />
            <InviteCard
              invite={invite}
              receivedAt={linksQuery.fulfilledTimeStamp ?? 0}
            />
            <SettingsGroup title={t('guardian.link.guardiansHeading')}>
              {guardians.map(guardian => (
                <LinkedGuardianRow key={guardian.linkId} guardian={guardian} />
              ))}
              {guardians.length === 0 && (
                <EmptyRow
                  icon={UsersRound}
                  title={t('guardian.link.noGuardians')}
                  message={t('guardian.link.noGuardiansMessage')}
                />
              )}
            </SettingsGroup>
            <GuardianPermissions />
            <RecentActivity
              query={activityQuery}
              onOpenLog={() => navigation.navigate('GuardianActivity')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
});
