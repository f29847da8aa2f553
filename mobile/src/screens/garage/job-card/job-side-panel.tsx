import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '@/api/schema.generated';
import { Row } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { colors } from '@/constants/theme';
import { ActivityTab } from './activity-tab';
import { AddNoteButton } from './add-note-button';
import { DetailsTab } from './details-tab';

export function JobSidePanel({ job }: { job: Job }): ReactElement {
  return (
    <View style={styles.panel}>
      <ScrollContent>
        {!job.quote && (
          <Section title="Details">
            <DetailsTab job={job} />
          </Section>
        )}
        <Section title="Activity">
          <Row>
            <AddNoteButton job={job} variant="secondary" />
          </Row>
          <ActivityTab job={job} />
        </Section>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '42%', maxWidth: 480, borderLeftWidth: 1, borderColor: colors.border },
});
