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
import { formatImportError, formatNewRecords, type ImportMessages } from './import-messages';
import { type ImportState, type ImportTarget, useImport } from './use-import';

interface ImportStepsProps {
  target: ImportTarget;
  /** Names the location or vehicle that receives the records. */
  targetName: string;
  messages: ImportMessages;
  /** Shown until a file has a preview. */
  targetSelector?: ReactNode;
}

function getPrimaryAction(
  importState: ImportState,
  messages: ImportMessages,
  closeScreen: () => void,
): ButtonProps {
  const { result, error } = importState;
  if (importState.isComplete) {
    return { label: 'Done', onPress: closeScreen };
  }
  if (error && !isRejection(error)) {
    return { label: 'Retry', icon: 'refresh-cw', onPress: () => importState.resendFile() };
  }
  const newRecords = result && formatNewRecords(result, messages);
  const hasQuestion = Boolean(result?.questions.length);
  if (newRecords || hasQuestion) {
    return {
      label: hasQuestion ? 'Answer to continue' : `Import ${newRecords}`,
      isDisabled: hasQuestion,
      onPress: () => importState.resendFile({ dryRun: false }),
    };
  }
  return {
    label: importState.request ? 'Choose another file' : 'Choose a file',
    icon: 'upload',
    onPress: importState.selectFile,
  };
}

function StepContent({
  importState,
  messages,
  targetSelector,
}: ImportStepsProps & { importState: ImportState }): ReactElement {
  const { result, progress } = importState;
  if (progress !== null) {
    const serverActivity = importState.request?.dryRun
      ? 'Checking every line…'
      : `Saving your ${messages.plural}…`;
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
        <ImportIntroduction messages={messages} />
      </>
    );
  }
  if (importState.isComplete) {
    return <ImportOutcome result={result} messages={messages} />;
  }
  return (
    <>
      <ImportQuestions importState={importState} />
      {result.questions.length === 0 && <ImportPreview result={result} messages={messages} />}
    </>
  );
}

export function ImportSteps(props: ImportStepsProps): ReactElement {
  const navigation = useNavigation();
  const importState = useImport(props.target);
  const isIdle = importState.progress === null;
  return (
    <>
      <ScrollContent>
        {importState.request && !importState.isComplete && (
          <ListCard>
            <ListRow
              title={importState.request.file.name}
              subtitle={`Into ${props.targetName}`}
              leading={<IconTile icon="file-lines" />}
              control={
                isIdle && (
                  <Button
                    label="Change"
                    accessibilityLabel="Change file"
                    variant="secondary"
                    isCompact
                    onPress={importState.selectFile}
                  />
                )
              }
            />
          </ListCard>
        )}
        <StepContent {...props} importState={importState} />
      </ScrollContent>
      {isIdle && (
        <ActionBar
          summary={
            importState.error && (
              <Banner
                icon="alert-circle"
                color={colors.danger}
                message={formatImportError(importState.error)}
              />
            )
          }
        >
          <Button
            isFlexible
            {...getPrimaryAction(importState, props.messages, () => navigation.goBack())}
          />
        </ActionBar>
      )}
    </>
  );
}
