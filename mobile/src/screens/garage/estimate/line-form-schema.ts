import * as yup from 'yup';
import type { LineItem, PartCondition } from '@/api/schema.generated';
import { isPendingRemoval } from '@/components/money/work-rules';
import {
  createMoneySchema,
  percentageSchema,
  quantitySchema,
  shortTextSchema,
} from '@/lib/field-schemas';
import { NO_GROUP } from './work-groups';

export interface LineFormValues {
  description: string;
  isPercentage: boolean;
  qty?: number;
  /** Positive for a discount too. */
  unitPrice?: number;
  ratePct?: number;
  maxAmount?: number;
  taxable: boolean | null;
  isOptional: boolean;
  groupId: string;
  partNumber: string;
  partCondition: PartCondition | null;
  unitCost?: number;
}

const commonSchema = yup
  .object({
    description: shortTextSchema
      .max(1000, 'Use at most 1,000 characters')
      .required('Describe it for the customer'),
    isPercentage: yup.boolean().required(),
    taxable: yup.boolean().nullable().defined(),
    isOptional: yup.boolean().required(),
    groupId: yup.string().required(),
    partNumber: shortTextSchema.max(64, 'Use at most 64 characters'),
    partCondition: yup.string<PartCondition>().nullable().defined(),
  })
  .noUnknown();

/** The output omits the price fields that `isPercentage` hides, and does not validate them. */
export function createLineSchema(
  kind: LineItem['kind'],
  currency: string,
  storedValues?: LineFormValues,
): yup.ISchema<LineFormValues> {
  const priceSchema = createMoneySchema(currency, { storedAmount: storedValues?.unitPrice });
  const amountSchema = priceSchema.positive('Enter an amount above zero');
  return yup.lazy(({ isPercentage }: LineFormValues) =>
    isPercentage
      ? commonSchema.shape({ ratePct: percentageSchema, maxAmount: amountSchema })
      : commonSchema.shape({
          qty: quantitySchema.required('Enter how many'),
          unitCost: createMoneySchema(currency, { storedAmount: storedValues?.unitCost }),
          unitPrice:
            kind === 'discount'
              ? amountSchema.required('Enter an amount')
              : priceSchema.required('Enter a price'),
        }),
  );
}

/** `defaultUnitPrice` replaces a `unitPrice` of 0. A pending removal shows the approved price. */
export function getLineFormValues(line: LineItem, defaultUnitPrice = 0): LineFormValues {
  const { qty, unitPrice, ratePct, maxAmount } =
    (isPendingRemoval(line) && line.previousValues) || line;
  return {
    description: line.description,
    isPercentage: ratePct !== null,
    qty,
    unitPrice: Math.abs(unitPrice || defaultUnitPrice),
    ratePct: ratePct ?? undefined,
    maxAmount: maxAmount ?? undefined,
    taxable: line.taxable,
    isOptional: line.isOptional,
    groupId: line.groupId ?? NO_GROUP,
    partNumber: line.partNumber ?? '',
    partCondition: line.partCondition,
    unitCost: line.unitCost ?? undefined,
  };
}
