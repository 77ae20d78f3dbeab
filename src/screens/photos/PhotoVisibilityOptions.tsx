import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoVisibilityValues } from '../../api/schema.generated';
import RadioRow from '../../components/RadioRow';
import SettingsGroup from '../../components/SettingsGroup';
import { spacing } from '../../constants/theme';
import { usePrivacySetting } from '../privacy/usePrivacySetting';
import WriteStatusNote from '../shared/WriteStatusNote';

const icons = { all: BadgeCheck, accepted: Handshake, request: KeyRound };

export default function PhotoVisibilityOptions() {
  const { t } = useTranslation();
  const visibility = usePrivacySetting('photoVisibility');

  return (
    <View style={styles.section}>
      <SettingsGroup title={t('photos.visibility.title')} role="radiogroup">
        {photoVisibilityValues.map(value => (
          <RadioRow
            key={value}
            icon={icons[value]}
            title={t(`photos.visibility.${value}.title`)}
            description={t(`photos.visibility.${value}.description`)}
            isSelected={value === visibility.value}
            onPress={() => visibility.setValue(value)}
          />
        ))}
      </SettingsGroup>
      <WriteStatusNote write={visibility.write} isFullBleed={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
