import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import Banner from '../../../components/Banner';
import ProfileTextField from './ProfileTextField';

export default function CareerFields() {
  const { t } = useTranslation();
  const occupationRef = useRef<TextInput>(null);

  return (
    <>
      <ProfileTextField
        name="education"
        icon={GraduationCap}
        hint={t('profileSetup.hints.education')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => occupationRef.current?.focus()}
      />
      <ProfileTextField
        ref={occupationRef}
        name="occupation"
        icon={BriefcaseBusiness}
        hint={t('profileSetup.hints.occupation')}
      />
      <Banner
        icon={ShieldCheck}
        message={t('profileSetup.hints.careerPrivacy')}
      />
    </>
  );
}
