import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import { limits } from '../../constants/limits.generated';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/toast';
import LeaveConfirmation from '../shared/LeaveConfirmation';
import EmptySlot from './EmptySlot';
import StoredPhoto from './StoredPhoto';
import UploadSlot from './UploadSlot';
import { usePhotoUploads } from './usePhotoUploads';

const SLOT_COUNT = limits.OwnProfile.photos.maxItems;

export default function PhotoGrid() {
  const { t } = useTranslation();
  const { imagePicker, permissions } = useServices();
  const { photos } = useActor().profile;
  const libraryPermission = usePermission('photoLibrary');
  const { uploads, startUpload, sendUpload, removeUpload } = usePhotoUploads();
  const uploadError = uploads.find(upload => upload.error)?.error;

  async function addPhoto() {
    if (!(await libraryPermission.requestPermission())) {
      return;
    }
    const image = await imagePicker
      .pickImage()
      .catch(() => showErrorToast(t('photos.pickerFailed')));
    if (image) {
      startUpload(image);
    }
  }

  const filledSlots = [
    ...photos.map((photo, index) => (
      <StoredPhoto key={photo.id} photo={photo} index={index} />
    )),
    ...uploads.map(upload => (
      <UploadSlot
        key={upload.clientId}
        upload={upload}
        onRetry={() => sendUpload(upload)}
        onDiscard={() => removeUpload(upload)}
      />
    )),
  ];
  // A failed upload keeps its slot even after another editor has added the last photo.
  const slots = Array.from(
    { length: Math.max(SLOT_COUNT, filledSlots.length) },
    (_, index) =>
      filledSlots[index] ?? (
        <EmptySlot
          key={index}
          index={index}
          isNext={index === filledSlots.length}
          onPress={addPhoto}
        />
      ),
  );

  return (
    <View style={styles.section}>
      {libraryPermission.isDenied && (
        <Banner
          tone="warning"
          icon={ImageOff}
          title={t('photos.permission.title')}
          message={t('photos.permission.message')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      <View style={styles.grid}>
        {slots.map(slot => (
          <View key={slot.key} style={styles.cell}>
            {slot}
          </View>
        ))}
      </View>
      {uploadError && (
        <Banner
          tone="error"
          title={t('photos.uploadFailed')}
          message={getErrorMessage(uploadError)}
        />
      )}
      <LeaveConfirmation
        isRequired={uploads.length > 0}
        title={t('photos.unsent.title')}
        message={t('photos.unsent.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 0.82, padding: spacing.xs },
});
