import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import Header from '../../components/Header';
import Screen from '../../components/Screen';

/** The frame of every state in which no profile is shown. */
export default function ProfileStatusScreen({ children }: PropsWithChildren) {
  const navigation = useNavigation();

  return (
    <Screen gutter="none" header={<Header onBack={navigation.goBack} />}>
      {children}
    </Screen>
  );
}
