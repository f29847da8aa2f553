import { type ReactElement, useState } from 'react';
import type { ImportResult } from '@/api/schema.generated';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatCount, joinDetails } from '@/lib/text';
import type { ImportState } from './use-import';

function WorksheetRow({
  result: { sheet, sheets, rowCount },
  onSelect,
}: {
  result: ImportResult;
  onSelect: (sheet: string) => void;
}): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const otherSheetCount = sheets.length - 1;

  function selectSheet(name: string): void {
    setIsPickerOpen(false);
    if (name !== sheet) {
      onSelect(name);
    }
  }

  return (
    <>
      <ListRow
        title={`Sheet: ${sheet || 'Unnamed'}`}
        subtitle={joinDetails(
          rowCount > 0 && formatCount(rowCount, 'row'),
          otherSheetCount > 0 && formatCount(otherSheetCount, 'other sheet'),
        )}
        leading={<IconTile icon="table" color={colors.success} />}
        onPress={otherSheetCount > 0 ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <BottomSheet title="Which sheet?" onClose={() => setIsPickerOpen(false)}>
          <ListCard>
            {sheets.map((name) => (
              <RadioRow
                key={name}
                title={name || 'Unnamed'}
                subtitle=""
                isSelected={name === sheet}
                onPress={() => selectSheet(name)}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}

export function ImportSource({
  importState: { request, result, selectFile, selectSheet },
  targetName,
}: {
  importState: ImportState;
  targetName: string;
}): ReactElement | null {
  if (!request) {
    return null;
  }
  const hasLocationColumn = result?.columns.some(({ field }) => field === 'location');
  return (
    <ListCard>
      <ListRow
        title={request.file.name}
        subtitle={hasLocationColumn ? 'Into each row’s location' : `Into ${targetName}`}
        leading={<IconTile icon="file-lines" />}
        control={
          <Button
            label="Change"
            accessibilityLabel="Change file"
            variant="secondary"
            isCompact
            onPress={selectFile}
          />
        }
      />
      {result?.sheets.some(Boolean) && <WorksheetRow result={result} onSelect={selectSheet} />}
    </ListCard>
  );
}
