import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDownloads } from '@/hooks/downloads/useDownloads';
import { formatCount } from '@/utils/format';

import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

/** The entry to Downloads in Settings. */
export function DownloadsSection(): ReactElement {
  const navigation = useNavigation();
  const downloadCount = useDownloads().length;
  return (
    <Section title="Offline">
      <RowGroup>
        <ListRow
          icon="arrow-down-circle-outline"
          title="Downloads"
          value={downloadCount > 0 ? formatCount(downloadCount, 'area') : undefined}
          onPress={() => navigation.navigate('Downloads')}
        />
      </RowGroup>
    </Section>
  );
}
