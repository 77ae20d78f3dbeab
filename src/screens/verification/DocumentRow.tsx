import { Image } from 'expo-image';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DocumentType } from '../../api/verificationApi';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import StatusPill from '../../components/StatusPill';
import { radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { LocalImage } from '../../services/types';

export const DOCUMENT_TYPES: DocumentType[] = ['idImage', 'selfie'];

const icons = { idImage: IdCard, selfie: ScanFace };

type Props = {
  type: DocumentType;
  description?: string;
  image?: LocalImage;
  status: ComponentProps<typeof StatusPill>;
};

export default function DocumentRow({
  type,
  description,
  image,
  status,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={rowStyles.row}>
      {!isLargeText && (
        <View aria-hidden>
          {image ? (
            <Image
              source={{ uri: image.uri }}
              cachePolicy="none"
              style={styles.thumbnail}
            />
          ) : (
            <IconCircle icon={icons[type]} />
          )}
        </View>
      )}
      <RowText
        title={t(`verification.documents.${type}.title`)}
        description={description}
      >
        {isLargeText && <StatusPill {...status} style={styles.stackedPill} />}
      </RowText>
      {!isLargeText && <StatusPill {...status} style={styles.pill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 38, height: 38, borderRadius: radii.control },
  pill: { maxWidth: '40%' },
  stackedPill: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
