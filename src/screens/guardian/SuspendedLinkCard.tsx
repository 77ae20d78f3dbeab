import { useTranslation } from 'react-i18next';
import type { CandidateLink } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import WriteStatusNote from '../shared/WriteStatusNote';
import { useLinkRevocation } from './useLinkRevocation';

type Props = { link: CandidateLink };

export default function SuspendedLinkCard({ link }: Props) {
  const { t } = useTranslation();
  const { write } = useLinkRevocation(link);

  return (
    <Card isPadded={false}>
      <Banner
        isFullBleed
        tone="warning"
        message={t('guardian.home.suspended', { name: link.displayName })}
      />
      <WriteStatusNote write={write} />
    </Card>
  );
}
