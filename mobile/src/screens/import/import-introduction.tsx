import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { FIELD_LABELS, type ImportMessages } from './import-messages';

export function ImportIntroduction({ messages }: { messages: ImportMessages }): ReactElement {
  return (
    <>
      <StateMessage
        icon={messages.icon}
        title={messages.headline}
        message={messages.introduction}
      />
      <Section title="Columns we look for">
        <Card>
          {messages.columnGroups.map(({ title, fields }, index) => (
            <Column key={title} gap="sm">
              <Text variant="captionStrong">{title}</Text>
              <Row gap="sm" isWrapping>
                {fields.map((field) => (
                  <Badge
                    key={field}
                    label={FIELD_LABELS[field]}
                    color={index === 0 ? colors.accent : colors.textMuted}
                  />
                ))}
              </Row>
            </Column>
          ))}
        </Card>
        <Text variant="caption">
          CSV or Excel (XLSX), up to 10 MB and 50,000 rows. You see a preview before anything is
          saved.
        </Text>
      </Section>
    </>
  );
}
