import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { isRejection } from '@/api/api-error';
import { ActionBar } from '@/components/ui/action-bar';
import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { ImportIntroduction } from './import-introduction';
import { ImportQuestions } from './import-questions';
import { ImportOutcome, ImportPreview } from './import-report';
import { formatImportError, formatNewRecords, type KindWording } from './import-messages';
import { type ImportFlow, type ImportTarget, useImport } from './use-import';

interface ImportStepsProps {
  target: ImportTarget;
  /** Names the location or vehicle that receives the records. */
  targetName: string;
  wording: KindWording;
  /** Shown until a file has a preview. */
  targetSelector?: ReactNode;
}

function getPrimaryAction(
  flow: ImportFlow,
  wording: KindWording,
  closeScreen: () => void,
): ButtonProps {
  const { result, error } = flow;
  if (flow.isComplete) {
    return { label: 'Done', onPress: closeScreen };
  }
  if (error && !isRejection(error)) {
    return { label: 'Retry', icon: 'refresh-cw', onPress: () => flow.resendFile() };
  }
  const newRecords = result && formatNewRecords(result, wording);
  const hasQuestion = Boolean(result?.questions.length);
  if (newRecords || hasQuestion) {
    return {
      label: hasQuestion ? 'Answer to continue' : `Import ${newRecords}`,
      isDisabled: hasQuestion,
      onPress: () => flow.resendFile({ dryRun: false }),
    };
  }
  return {
    label: flow.request ? 'Choose another file' : 'Choose a file',
    icon: 'upload',
    onPress: flow.selectFile,
  };
}

function StepContent({
  flow,
  wording,
  targetSelector,
}: ImportStepsProps & { flow: ImportFlow }): ReactElement {
  const { result, progress } = flow;
  if (progress !== null) {
    const serverActivity = flow.request?.dryRun
      ? 'Checking every line…'
      : `Saving your ${wording.plural}…`;
    const label = progress < 1 ? 'Sending your file…' : serverActivity;
    return (
      <>
        <Card>
          <Text variant="label">{label}</Text>
          <ProgressBar progress={progress} color={colors.accent} label={label} />
        </Card>
        <LoadingSkeleton isInline />
      </>
    );
  }
  if (!result) {
    return (
      <>
        {targetSelector}
        <ImportIntroduction wording={wording} />
      </>
    );
  }
  if (flow.isComplete) {
    return <ImportOutcome result={result} wording={wording} />;
  }
  return (
    <>
      <ImportQuestions flow={flow} />
      {result.questions.length === 0 && <ImportPreview result={result} wording={wording} />}
    </>
  );
}

export function ImportSteps(props: ImportStepsProps): ReactElement {
  const navigation = useNavigation();
  const flow = useImport(props.target);
  const isIdle = flow.progress === null;
  return (
    <>
      <ScrollContent>
        {flow.request && !flow.isComplete && (
          <ListCard>
            <ListRow
              title={flow.request.file.name}
              subtitle={`Into ${props.targetName}`}
              leading={<IconTile icon="file-lines" />}
              control={
                isIdle && (
                  <Button
                    label="Change"
                    accessibilityLabel="Change file"
                    variant="secondary"
                    isCompact
                    onPress={flow.selectFile}
                  />
                )
              }
            />
          </ListCard>
        )}
        <StepContent {...props} flow={flow} />
      </ScrollContent>
      {isIdle && (
        <ActionBar
          summary={
            flow.error && (
              <Banner
                icon="alert-circle"
                color={colors.danger}
                message={formatImportError(flow.error)}
              />
            )
          }
        >
          <Button
            isFlexible
            {...getPrimaryAction(flow, props.wording, () => navigation.goBack())}
          />
        </ActionBar>
      )}
    </>
  );
}
