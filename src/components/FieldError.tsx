import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { iconSizes } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

type Props = { message?: string };

export default function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size={iconSizes.sm} color="primary" />
      <AppText
        role="alert"
        variant="secondary"
        weight="medium"
        color="primary"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
