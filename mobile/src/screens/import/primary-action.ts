import { isRejection } from '@/api/api-error';
import type { ImportKind } from '@/api/imports';
import type { ImportResult } from '@/api/schema.generated';
import type { ButtonProps } from '@/components/ui/button';
import { formatNumber } from '@/lib/intl-formats';
import { formatCount } from '@/lib/text';
import { getFieldLabel } from './field-messages';
import { formatNewRecords } from './import-messages';
import type { ImportState } from './use-import';

const QUESTION_PROMPTS = {
  dateOrder: 'Choose how to read the dates',
  decimalSeparator: 'Choose how to read the numbers',
  vehicle: 'Choose the vehicle',
};

/** Names the first choice that blocks the import, or returns undefined when none does. */
export function getPendingPrompt(
  { fields, questions: [question] }: ImportResult,
  kind: ImportKind,
): string | undefined {
  const pendingAssignment = fields.find(({ isPending }) => isPending);
  if (!pendingAssignment) {
    return question && QUESTION_PROMPTS[question.parameter];
  }
  const label = getFieldLabel(pendingAssignment.field, kind);
  const isAcronym = label === label.toUpperCase();
  return `Choose the ${isAcronym ? label : label.toLowerCase()} column`;
}

/** Returns empty text when the import would change nothing. */
function formatImportLabel(result: ImportResult, kind: ImportKind): string {
  const newRecords = formatNewRecords(result, kind);
  if (!result.updatedCount) {
    return newRecords && `Import ${newRecords}`;
  }
  return newRecords
    ? `Import ${newRecords} and update ${formatNumber(result.updatedCount)}`
    : `Update ${formatCount(result.updatedCount, 'part')}`;
}

export function getPrimaryAction(importState: ImportState): ButtonProps {
  const { kind, request, result, error, importFile } = importState;
  if (error && !isRejection(error)) {
    return { label: 'Retry', icon: 'refresh-cw', onPress: importState.retryRequest };
  }
  const isPreviewStale = error && request?.dryRun;
  if (result && !isPreviewStale) {
    const prompt = getPendingPrompt(result, kind);
    const label = prompt ?? formatImportLabel(result, kind);
    if (label) {
      return { label, isDisabled: prompt !== undefined, onPress: importFile };
    }
  }
  return {
    label: request ? 'Choose another file' : 'Choose a file',
    icon: 'upload',
    onPress: importState.selectFile,
  };
}
