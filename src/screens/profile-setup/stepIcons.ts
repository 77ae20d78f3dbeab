import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MoonStar from 'lucide-react-native/icons/moon-star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ProfileStep } from '../../constants/profileSteps';

export const stepIcons: Record<ProfileStep, LucideIcon> = {
  basics: UserRound,
  faith: MoonStar,
  career: GraduationCap,
  about: Feather,
};
