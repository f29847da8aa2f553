import type { InspectionItem } from '@/api/schema.generated';
import type { Command } from './commands';

type InspectionCommand = Command<'record_inspection_result' | 'mark_remaining_good'>;

export function listInspectionCommands(jobId: string, commands: Command[]): InspectionCommand[] {
  return commands
    .filter(
      (command) =>
        command.type === 'record_inspection_result' || command.type === 'mark_remaining_good',
    )
    .filter((command) => command.jobId === jobId);
}

export function createUnratedItem(name: string): InspectionItem {
  return { name, rating: null, note: null, lineItemId: null };
}

/** Returns `items` as they will be after `commands`. */
export function applyPendingResults(
  items: InspectionItem[],
  commands: InspectionCommand[],
): InspectionItem[] {
  const itemsByName = new Map(items.map((item) => [item.name, item]));
  const getItem = (name: string): InspectionItem =>
    itemsByName.get(name) ?? createUnratedItem(name);
  for (const command of commands) {
    if (command.type === 'record_inspection_result') {
      itemsByName.set(command.body.name, { ...getItem(command.body.name), ...command.body });
    } else {
      for (const item of command.itemNames.map(getItem)) {
        itemsByName.set(item.name, { ...item, rating: item.rating ?? 'good' });
      }
    }
  }
  return [...itemsByName.values()];
}
