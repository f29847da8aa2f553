import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatCalendarDate } from '@/lib/dates';
import type { ImportState } from './use-import';

function formatOption(result: string | number, results: (string | number)[]): string {
  if (typeof result === 'string') {
    return formatCalendarDate(result, { year: 'numeric', month: 'long', day: 'numeric' });
  }
  const isSmaller = results.some((otherResult) => Math.abs(Number(otherResult)) > Math.abs(result));
  return isSmaller ? `About ${Math.round(result)}, with decimals` : String(result);
}

export function ImportQuestions({
  importState,
  targetName,
}: {
  importState: ImportState;
  targetName: string;
}): ReactElement[] {
  const answers = importState.request?.answers;
  return importState.questions.map(({ parameter, line, value, options }) => {
    const isVehicle = parameter === 'vehicle';
    const title = isVehicle
      ? `Which one is your ${targetName}?`
      : `Which ${parameter === 'dateOrder' ? 'date' : 'number'} is “${value}”?`;
    const results = options.map(({ result }) => result);
    return (
      <Card key={parameter}>
        <Column gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="caption">
            {isVehicle
              ? 'The file has several vehicles. Only this one’s rows are imported.'
              : `It is in row ${line}. Your answer applies to every value like it.`}
          </Text>
        </Column>
        <Chips
          label={title}
          options={options.map(({ answer, result }) => ({
            value: answer,
            label: isVehicle ? answer : formatOption(result, results),
          }))}
          value={answers?.[parameter]}
          onChange={(answer) =>
            importState.previewFile({ answers: { ...answers, [parameter]: answer } })
          }
          isWrapping
        />
      </Card>
    );
  });
}
