import { type ReactElement, useState } from 'react';
import { useOrderSuggestions } from '@/api/part-orders';
import type { OrderSuggestion } from '@/api/schema.generated';
import { useAssignSupplier } from '@/api/suppliers';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { NewOrderSheet, type OrderDraft } from './new-order-sheet';
import { SuggestionGroupCard } from './suggestion-group-card';
import { SuppliersSheet } from './suppliers-sheet';

export function SuggestionList(): ReactElement {
  const query = useOrderSuggestions(useSelectedLocation()?.id);
  const assignSupplier = useAssignSupplier();
  const [draft, setDraft] = useState<OrderDraft | null>(null);
  const [supplierSheet, setSupplierSheet] = useState<{ item?: OrderSuggestion } | null>(null);
  const target = supplierSheet?.item;
  return (
    <>
      <QueryState query={query}>
        {({ groups }) => (
          <ScrollContent>
            {groups.length === 0 && (
              <StateMessage
                icon="cart-shopping"
                title="Nothing to order"
                message="Approved parts that you don’t have, and low stock, show up here."
              />
            )}
            {groups.map((group) => (
              <SuggestionGroupCard
                key={group.id}
                group={group}
                onOrder={setDraft}
                onChooseSupplier={(item) => setSupplierSheet({ item })}
              />
            ))}
            <Button
              label="Manage suppliers"
              variant="link"
              isCompact
              onPress={() => setSupplierSheet({})}
            />
          </ScrollContent>
        )}
      </QueryState>
      {draft && <NewOrderSheet draft={draft} onClose={() => setDraft(null)} />}
      {supplierSheet && (
        <SuppliersSheet
          onSelect={
            target &&
            (({ id }) =>
              assignSupplier({
                supplierId: id,
                lineItemId: target.lineItemId,
                partId: target.partId,
              }))
          }
          onClose={() => setSupplierSheet(null)}
        />
      )}
    </>
  );
}
