/** Returns the current version of `selectedPayment`, or the selected one after it has left `payments`. */
export function findCurrentPayment<Item extends { id: string }>(
  payments: Item[] | undefined,
  selectedPayment: Item,
): Item {
  return payments?.find(({ id }) => id === selectedPayment.id) ?? selectedPayment;
}
