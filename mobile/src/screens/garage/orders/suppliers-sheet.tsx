import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '@/api/error-messages';
import type { Supplier } from '@/api/schema.generated';
import { useSuppliers } from '@/api/suppliers';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage } from '@/components/ui/state-message';
import { IconTile } from '@/components/ui/tiles';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { showErrorToast } from '@/lib/toasts';
import { SupplierFormSheet } from './supplier-form-sheet';

interface SuppliersSheetProps {
  /** Makes the sheet a picker. It also receives a new supplier. */
  onSelect?: (supplier: Supplier) => unknown;
  onClose: () => void;
}

export function SuppliersSheet({ onSelect, onClose }: SuppliersSheetProps): ReactElement {
  const query = useSuppliers();
  const [editor, setEditor] = useState<{ supplier?: Supplier } | null>(null);

  async function selectSupplier(supplier: Supplier): Promise<void> {
    await onSelect?.(supplier);
    onClose();
  }

  function handleSave(supplier: Supplier): void {
    setEditor(null);
    if (onSelect && !editor?.supplier) {
      selectSupplier(supplier).catch((error: unknown) => showErrorToast(getErrorMessage(error)));
    }
  }

  function renderSupplier(supplier: Supplier): ReactElement {
    const { id, name, phone, email } = supplier;
    const openEditor = (): void => setEditor({ supplier });
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={joinDetails(phone && formatPhone(phone), email)}
        leading={<IconTile icon="truck" />}
        control={
          onSelect && <IconButton icon="edit-2" label={`Edit ${name}`} onPress={openEditor} />
        }
        onPress={onSelect ? () => selectSupplier(supplier) : openEditor}
      />
    );
  }

  return (
    <>
      <BottomSheet
        title={onSelect ? 'Choose a supplier' : 'Suppliers'}
        onClose={onClose}
        footer={
          <Button label="Add supplier" icon="plus" variant="tinted" onPress={() => setEditor({})} />
        }
      >
        <QueryState query={query} isInline>
          {(suppliers) =>
            suppliers.length > 0 ? (
              <Column gap="none">{suppliers.map(renderSupplier)}</Column>
            ) : (
              <StateMessage
                icon="truck"
                title="No suppliers yet"
                message="Add the places you buy parts from."
              />
            )
          }
        </QueryState>
      </BottomSheet>
      {editor && (
        <SupplierFormSheet
          supplier={query.data?.find(({ id }) => id === editor.supplier?.id) ?? editor.supplier}
          onSave={handleSave}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
