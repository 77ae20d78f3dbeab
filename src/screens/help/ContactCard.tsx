import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import { isolateLeftToRight } from '../../utils/textDirection';
import { showErrorToast } from '../../utils/toast';

type Props = { emailAddress: string };

export default function ContactCard({ emailAddress }: Props) {
  const { t } = useTranslation();
  const address = isolateLeftToRight(emailAddress);

  function openMailApp() {
    Linking.openURL(`mailto:${emailAddress}`).catch(() =>
      showErrorToast(t('legal.contact.mailUnavailable', { address })),
    );
  }

  return (
    <Card isTinted isPadded={false}>
      <Touchable role="link" onPress={openMailApp} style={rowStyles.row}>
        <IconCircle icon={Mail} tone="surface" />
        <RowText title={t('legal.contact.title')} description={address} />
        <Icon icon={ChevronRight} color="primary" />
      </Touchable>
    </Card>
  );
}
