import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SignedPhoto } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import MemberPhoto from '../../components/MemberPhoto';
import SelectionIndicator from '../../components/SelectionIndicator';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { colors, radii } from '../../constants/theme';
import { toggleItem } from '../../utils/arrays';
import { staffStyles } from './staffStyles';
import type { SheetStateProps } from './useSheet';

type Props = SheetStateProps & {
  photos: SignedPhoto[];
  isBusy: boolean;
  error?: string;
  onSubmit(photoIds: string[]): void;
};

export default function RemovePhotosSheet({
  photos,
  isBusy,
  error,
  onSubmit,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<string[]>([]);
  // A refetch can remove a selected photo.
  const selectedIds = photos
    .map(photo => photo.id)
    .filter(photoId => selection.includes(photoId));
  const count = selectedIds.length;

  return (
    <Sheet
      {...sheetProps}
      title={t('staff.removePhotos.title')}
      message={t('staff.removePhotos.message')}
      footer={
        <>
          {error ? <Banner tone="error" message={error} /> : null}
          {count === photos.length && (
            <Banner
              tone="warning"
              message={t('staff.removePhotos.lastPhoto')}
            />
          )}
          <Button
            label={
              count === 0
                ? t('staff.removePhotos.choose')
                : t('staff.removePhotos.submit', { count })
            }
            variant="destructive"
            isDisabled={count === 0}
            isBusy={isBusy}
            onPress={() => onSubmit(selectedIds)}
          />
        </>
      }
    >
      <View style={staffStyles.grid}>
        {photos.map((photo, index) => {
          const isSelected = selectedIds.includes(photo.id);
          return (
            <View key={photo.id} style={staffStyles.gridCell}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t('staff.review.photo', { number: index + 1 })}
                onPress={() => setSelection(toggleItem(selectedIds, photo.id))}
                style={[styles.photo, isSelected && styles.selectedPhoto]}
              >
                <MemberPhoto photo={photo} />
                <View style={styles.indicator}>
                  <SelectionIndicator type="checkbox" isSelected={isSelected} />
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 5 / 6,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.borderCard,
    borderRadius: radii.card,
  },
  selectedPhoto: { borderColor: colors.primary },
  indicator: { alignSelf: 'flex-end', margin: 6 },
});
