import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/error-messages';
import { ActionBar } from '@/components/ui/action-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { colors, opacities, sizes } from '@/constants/theme';
import { ImportColumns } from './import-columns';
import { ImportIntroduction } from './import-introduction';
import { formatOutcome } from './import-messages';
import { ImportProblems } from './import-problems';
import { ImportProgress } from './import-progress';
import { ImportQuestions } from './import-questions';
import { ImportSource } from './import-source';
import { ImportSummary } from './import-summary';
import { getPendingPrompt, getPrimaryAction } from './primary-action';
import { type ImportState, type ImportTarget, useImport } from './use-import';

interface ImportStepsProps {
  target: ImportTarget;
  /** Names the location or vehicle that receives the records. */
  targetName: string;
  renderTargetSelector?: (importState: ImportState) => ReactNode;
}

function StepContent({
  importState,
  targetName,
  targetSelector,
}: {
  importState: ImportState;
  targetName: string;
  targetSelector: ReactNode;
}): ReactElement {
  const { kind, result, progress } = importState;
  if (!result) {
    return progress === null ? (
      <>
        {targetSelector}
        <ImportIntroduction kind={kind} />
      </>
    ) : (
      <LoadingSkeleton isInline />
    );
  }
  const isReady = getPendingPrompt(result, kind) === undefined;
  return (
    <>
      <ImportQuestions importState={importState} targetName={targetName} />
      {isReady && <ImportSummary importState={importState} result={result} />}
      <ImportColumns importState={importState} result={result} />
      {targetSelector}
      {isReady && <ImportProblems kind={kind} result={result} />}
    </>
  );
}

function ImportActionBar({ importState }: { importState: ImportState }): ReactElement {
  const { request, result, progress, error } = importState;
  return (
    <ActionBar
      summary={
        error && (
          <Banner
            icon="alert-circle"
            color={colors.danger}
            message={getErrorMessage(error)}
            isAnnounced
          />
        )
      }
    >
      {request && progress !== null ? (
        <Column isFlexible justify="center" style={styles.progress}>
          <ImportProgress
            progress={progress}
            rowCount={request.dryRun ? undefined : result?.rowCount}
          />
        </Column>
      ) : (
        <Button isFlexible {...getPrimaryAction(importState)} />
      )}
    </ActionBar>
  );
}

export function ImportSteps({
  target,
  targetName,
  renderTargetSelector,
}: ImportStepsProps): ReactElement {
  const navigation = useNavigation();
  const importState = useImport(target);
  const { kind, result, progress, isComplete } = importState;
  const isBusy = progress !== null;
  if (result && isComplete) {
    return (
      <>
        {/* The key discards the scroll offset of the preview. */}
        <ScrollContent key="outcome">
          <StateMessage
            icon="circle-check"
            color={colors.success}
            title="Import complete"
            message={formatOutcome(result, kind)}
          />
          <ImportProblems kind={kind} result={result} />
        </ScrollContent>
        <ActionBar>
          <Button isFlexible label="Done" onPress={() => navigation.goBack()} />
        </ActionBar>
      </>
    );
  }
  return (
    <>
      <ScrollContent>
        <Column aria-busy={isBusy} style={isBusy && styles.busy}>
          <ImportSource importState={importState} targetName={targetName} />
          <StepContent
            importState={importState}
            targetName={targetName}
            targetSelector={renderTargetSelector?.(importState)}
          />
        </Column>
      </ScrollContent>
      <ImportActionBar importState={importState} />
    </>
  );
}

const styles = StyleSheet.create({
  // The preview stays mounted during a request, so that it keeps its scroll offset.
  busy: { opacity: opacities.disabled, pointerEvents: 'none' },
  progress: { minHeight: sizes.control },
});
