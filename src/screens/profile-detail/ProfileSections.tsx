import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  FullProfileCard,
  ProfileDetails,
} from '../../api/schema.generated';
import Card from '../../components/Card';
import UserText from '../../components/UserText';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';
import { getMaritalHistoryLabel, getSectLabel } from '../../utils/optionLabels';
import ValueTags from '../shared/ValueTags';
import FieldsCard from './FieldsCard';
import NoticeRow from './NoticeRow';
import ValuesComparison from './ValuesComparison';

type Props = {
  card: FullProfileCard;
  details: ProfileDetails;
  isPreview: boolean;
};

export default function ProfileSections({ card, details, isPreview }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const member = { name: card.displayName };
  const preferredCountries = details.prefCountries
    .map(code => getCountryName(code, language))
    .join(t('common.listSeparator'));

  const faithFields = [
    {
      icon: MoonStar,
      label: t('profileDetail.fields.sect'),
      value: getSectLabel(card.sect, card.gender),
    },
    {
      icon: Sunrise,
      label: t('profileDetail.fields.prayer'),
      value: t(`options.prayer.${details.prayer}`),
    },
    {
      icon: UserRound,
      label: t('profileDetail.fields.hijab'),
      value: details.hijab && t(`options.hijab.${details.hijab}`),
    },
    {
      icon: UserRound,
      label: t('profileDetail.fields.beard'),
      value: details.beard && t(`options.beard.${details.beard}`),
    },
    {
      icon: HeartHandshake,
      label: t('profileDetail.fields.maritalHistory'),
      value: getMaritalHistoryLabel(details.maritalHistory, card.gender),
    },
  ];
  const careerFields = [
    {
      icon: GraduationCap,
      label: t('profileDetail.fields.education'),
      value: details.education,
    },
    {
      icon: BriefcaseBusiness,
      label: t('profileDetail.fields.occupation'),
      value: card.occupation,
    },
  ];
  const preferenceFields = [
    {
      icon: Calendar,
      label: t('profileDetail.fields.age'),
      value: t('profileDetail.ageRange', {
        minAge: details.prefAgeMin,
        maxAge: details.prefAgeMax,
      }),
    },
    {
      icon: Globe,
      label: t('profileDetail.fields.countries'),
      value: preferredCountries || t('profileDetail.anyCountry'),
    },
  ];

  return (
    <>
      {details.about !== '' && (
        <Card
          title={t('profileDetail.aboutMember', member)}
          style={styles.about}
        >
          <UserText color="textBody">{details.about}</UserText>
        </Card>
      )}
      {card.hasGuardian && (
        <Card>
          <NoticeRow
            icon={UsersRound}
            tone="info"
            title={t('discover.card.guardianInvolved')}
            description={t('profileDetail.guardianDescription', member)}
          />
        </Card>
      )}
      <FieldsCard
        title={t('profileDetail.sections.faith')}
        fields={faithFields}
      />
      <FieldsCard
        title={t('profileDetail.sections.career')}
        fields={careerFields}
      />
      {isPreview ? (
        <Card title={t('profileDetail.sections.values')}>
          <ValueTags tags={details.values} />
        </Card>
      ) : (
        <ValuesComparison card={card} memberTags={details.values} />
      )}
      <FieldsCard
        title={t('profileDetail.sections.preferences')}
        fields={preferenceFields}
      />
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: 6 },
});
