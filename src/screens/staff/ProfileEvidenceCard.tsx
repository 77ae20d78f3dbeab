import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffProfile } from '../../api/schema.generated';
import ImageViewer from '../../components/ImageViewer';
import { getPhotoImage } from '../../components/MemberPhoto';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import UserText from '../../components/UserText';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';
import PhotoTiles from './PhotoTiles';
import { staffStyles } from './staffStyles';

type Props = PropsWithChildren<{ profile: StaffProfile; onRetryPhoto(): void }>;

/** The photos and the free text of `profile`. `children` follow the photos. */
export default function ProfileEvidenceCard({
  profile,
  onRetryPhoto,
  children,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [viewerIndex, setViewerIndex] = useState<number>();
  const { about, city, country, education, occupation, photos } = profile;

  return (
    <>
      <SettingsGroup title={t('staff.account.profile')}>
        {photos.length > 0 && (
          <View style={styles.section}>
            <View style={staffStyles.grid}>
              <PhotoTiles
                photos={photos}
                cellStyle={staffStyles.gridCell}
                onSelect={setViewerIndex}
                onRetry={onRetryPhoto}
              />
            </View>
            {children}
          </View>
        )}
        {about ? <UserText style={styles.section}>{about}</UserText> : null}
        <SettingsRow
          icon={MapPin}
          label={t('staff.account.city')}
          value={city}
        />
        <SettingsRow
          icon={Globe}
          label={t('staff.account.country')}
          value={getCountryName(country, language)}
        />
        {education !== null && (
          <SettingsRow
            icon={GraduationCap}
            label={t('staff.account.education')}
            value={education}
          />
        )}
        {occupation !== null && (
          <SettingsRow
            icon={BriefcaseBusiness}
            label={t('staff.account.occupation')}
            value={occupation}
          />
        )}
      </SettingsGroup>
      {viewerIndex !== undefined && (
        <ImageViewer
          images={photos.map(photo => getPhotoImage(photo, 'full'))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
});
