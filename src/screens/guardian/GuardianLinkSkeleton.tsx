import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import SettingsGroup from '../../components/SettingsGroup';
import Skeleton from '../../components/Skeleton';
import SkeletonRows from '../../components/SkeletonRows';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../../constants/theme';
import GuardianPermissions from './GuardianPermissions';
import InviteCodeCells from './InviteCodeCells';

export default function GuardianLinkSkeleton() {
  const { t } = useTranslation();

  return (
    <>
      <Card isTinted>
        <Skeleton width="40%" height={20} color="primaryTintBorder" />
        <Skeleton width="70%" height={14} color="primaryTintBorder" />
        <InviteCodeCells aria-hidden code="" />
        <Skeleton
          height={MIN_TOUCH_TARGET_SIZE}
          radius={radii.control}
          color="primaryTintBorder"
        />
      </Card>
      <SettingsGroup title={t('guardian.link.guardiansHeading')}>
        <SkeletonRows rowCount={1} avatarSize={44} />
      </SettingsGroup>
      <GuardianPermissions />
    </>
  );
}
