import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Text } from '@/components/common/Text';
import { DownloadJobRow, DownloadRow } from '@/components/downloads/DownloadRow';
import { useDownloads, useNewDownloadJobs } from '@/hooks/downloads/useDownloads';
import type { ScreenProps } from '@/models/navigation';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactElement {
  const downloads = useDownloads();
  const jobs = useNewDownloadJobs();

  function openMap(): void {
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <Screen title="Downloads">
      <ScrollBody>
        {downloads.length === 0 && jobs.length === 0 ? (
          <EmptyState
            scene="lonely_road"
            title="No downloads yet"
            message="Download an area from the Map, or a whole trip, and it works when the signal goes. It’s free."
            action={{ label: 'Open the map', onPress: openMap }}
          />
        ) : (
          <>
            <RowGroup>
              {jobs.map((job) => (
                <DownloadJobRow key={job.plan.id} job={job} />
              ))}
              {downloads.map((download) => (
                <DownloadRow key={download.id} download={download} />
              ))}
              <ListRow kind="action" icon="add-circle" title="Add from the map" onPress={openMap} />
            </RowGroup>
            <Text variant="small" color="textSecondary" align="center">
              Downloads refresh by themselves when you’re online. Signing out removes downloaded
              trips and keeps downloaded areas.
            </Text>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
