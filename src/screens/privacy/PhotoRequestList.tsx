import Images from 'lucide-react-native/icons/images';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListPhotoRequestsInfiniteQuery } from '../../api/photoRequestsApi';
import Button from '../../components/Button';
import Divider from '../../components/Divider';
import { spacing } from '../../constants/theme';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import EmptyRow from '../shared/EmptyRow';
import RowsPlaceholder from '../shared/RowsPlaceholder';
import StaleDataNote from '../shared/StaleDataNote';
import PhotoRequestRow from './PhotoRequestRow';
import { usePrivacySetting } from './usePrivacySetting';

/** The rows of the photo requests card, in each of its states. */
export default function PhotoRequestList() {
  const isEnabled = usePrivacySetting('photoVisibility').value === 'request';

  return isEnabled ? <ReceivedRequests /> : <NoRequestsRow reason="disabled" />;
}

function ReceivedRequests() {
  const { t } = useTranslation();
  const query = useListPhotoRequestsInfiniteQuery();
  const photoRequests = query.currentData?.pages.flatMap(page => page.items);
  useRefetchOnReconnect(query.refetch);

  if (photoRequests === undefined) {
    return <RowsPlaceholder query={query} rowCount={1} />;
  }
  return (
    <>
      <StaleDataNote query={query} isFullBleed />
      {photoRequests.length === 0 && <NoRequestsRow reason="empty" />}
      {photoRequests.map((photoRequest, index) => (
        <Fragment key={photoRequest.id}>
          {index > 0 && (
            <View style={styles.inset}>
              <Divider />
            </View>
          )}
          <PhotoRequestRow photoRequest={photoRequest} />
        </Fragment>
      ))}
      {query.hasNextPage && (
        <>
          <Divider />
          <Button
            label={t('privacy.photoRequests.showMore')}
            variant="text"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        </>
      )}
    </>
  );
}

function NoRequestsRow({ reason }: { reason: 'disabled' | 'empty' }) {
  const { t } = useTranslation();

  return (
    <EmptyRow
      icon={Images}
      title={t(`privacy.photoRequests.${reason}Title`)}
      message={t(`privacy.photoRequests.${reason}Message`)}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
});
