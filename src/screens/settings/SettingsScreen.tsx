import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BlockedUsersLink } from '@/components/comments/BlockedUsersLink';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { DownloadsSection } from '@/components/downloads/DownloadsSection';
import { DOCUMENTS } from '@/constants/documents';
import { useOpenUrl } from '@/hooks/common/useOpenUrl';
import { useStores } from '@/hooks/common/useRuntime';
import type { ScreenProps } from '@/models/navigation';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const DOCUMENT_LINKS = [
  { documentId: 'safety', icon: 'shield-checkmark-outline' },
  { documentId: 'terms', icon: 'document-text-outline' },
  { documentId: 'privacy', icon: 'lock-closed-outline' },
  { documentId: 'credits', icon: 'library-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { preferences } = useStores();
  const appearance = useStore(preferences, (state) => state.appearance);
  const openUrl = useOpenUrl();
  const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

  return (
    <Screen title="Settings">
      <ScrollBody>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => preferences.setState({ appearance: value })}
          />
        </Section>
        <DownloadsSection />
        <BlockedUsersLink />
        <Section title="About">
          <RowGroup>
            {DOCUMENT_LINKS.map(({ documentId, icon }) => (
              <ListRow
                key={documentId}
                icon={icon}
                title={DOCUMENTS[documentId].title}
                onPress={() => navigation.navigate('Document', { documentId })}
              />
            ))}
            {Boolean(supportEmail) && (
              <ListRow
                icon="mail-outline"
                title="Contact us"
                subtitle={supportEmail}
                onPress={() => openUrl(`mailto:${supportEmail}`, `Write to ${supportEmail}.`)}
              />
            )}
          </RowGroup>
        </Section>
        <Text variant="caption" color="textSecondary" align="center">
          Lorepike {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
