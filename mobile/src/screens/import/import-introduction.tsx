import type { ReactElement } from 'react';
import { type ImportKind, useImportTemplate } from '@/api/imports';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { getFieldLabel } from './field-messages';
import { MESSAGES_BY_KIND } from './import-messages';

export function ImportIntroduction({ kind }: { kind: ImportKind }): ReactElement {
  const messages = MESSAGES_BY_KIND[kind];
  const template = useImportTemplate(kind);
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
                    label={getFieldLabel(field, kind)}
                    color={index === 0 ? colors.accent : colors.textMuted}
                  />
                ))}
              </Row>
            </Column>
          ))}
          <Button
            label="Get a template file"
            icon="download"
            variant="secondary"
            onPress={template.shareFile}
          />
        </Card>
        <Text variant="caption">
          CSV or Excel (XLSX), up to 10 MB and 50,000 rows. Any headings work: you check the columns
          before anything is saved.
        </Text>
      </Section>
    </>
  );
}
