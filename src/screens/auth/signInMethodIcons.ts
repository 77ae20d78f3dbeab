import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { SignInMethod } from '../../utils/identifiers';

export const signInMethodIcons: Record<SignInMethod, LucideIcon> = {
  phone: Smartphone,
  email: Mail,
};
