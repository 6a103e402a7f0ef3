import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { DOCUMENTS } from '@/constants/documents';
import type { ScreenProps } from '@/models/navigation';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { title, sections } = DOCUMENTS[route.params.documentId];
  return (
    <Screen title={title}>
      <ScrollBody tabIndex={0}>
        {sections.map((section) => (
          <Section key={section.title} title={section.title}>
            <Text color="textSecondary">{section.description}</Text>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
