import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { showErrorToast } from '../../utils/toast';
import { formatWrappableIdentifier } from '../account/formatWrappableIdentifier';

type Props = { emailAddress: string };

export default function ContactCard({ emailAddress }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const address = formatWrappableIdentifier(emailAddress);

  function openMailApp() {
    Linking.openURL(`mailto:${emailAddress}`).catch(() =>
      showErrorToast(t('legal.contact.mailUnavailable', { address })),
    );
  }

  return (
    <Card isTinted isPadded={false}>
      <Touchable role="link" onPress={openMailApp} style={rowStyles.row}>
        {!isLargeText && <IconCircle icon={Mail} tone="surface" />}
        <RowText title={t('legal.contact.title')}>
          <AppText
            language="en"
            variant="secondary"
            color="textMuted"
            style={styles.address}
          >
            {address}
          </AppText>
        </RowText>
        <Icon icon={ChevronRight} color="primary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { alignSelf: 'flex-start', maxWidth: '100%' },
});
