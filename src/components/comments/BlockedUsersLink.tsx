import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useRequireSignIn } from '@/hooks/account/useSession';

export function BlockedUsersLink(): ReactElement {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <Section title="Community">
      <RowGroup>
        <ListRow
          icon="ban-outline"
          title="Blocked users"
          onPress={() => requireSignIn(() => navigation.navigate('BlockedUsers'))}
        />
      </RowGroup>
    </Section>
  );
}
