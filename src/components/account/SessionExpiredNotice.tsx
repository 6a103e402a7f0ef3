import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../common/Notice';

export function SessionExpiredNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="key-outline"
      message="Your sign-in has expired. Your changes are kept on this phone until you sign in."
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
