import { useNavigation } from '@react-navigation/native';

import { useRequireSignIn } from '../account/useSession';

export function useOpenSubmitCase(): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn(() => navigation.navigate('SubmitCase'));
}
