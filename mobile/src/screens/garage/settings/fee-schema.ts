import * as yup from 'yup';
import type { AutomaticFee } from '@/api/schema.generated';
import { createMoneySchema, percentageSchema, shortTextSchema } from '@/lib/field-schemas';
import { createLineKindsSchema, WORK_KINDS } from './line-kind-options';

type FeeValues = AutomaticFee & { isPercentage: boolean };

/** The output omits the fields of the unselected fee type, and does not validate them. */
export function createFeeSchema(
  currency: string,
  otherFees: AutomaticFee[],
): yup.ISchema<FeeValues> {
  const otherNames = otherFees.map(({ description }) => description.toLowerCase());
  const amountSchema = createMoneySchema(currency).positive('Enter an amount above zero');
  const commonSchema = yup
    .object({
      description: shortTextSchema
        .required('Enter the fee’s name')
        .test(
          'unique',
          'Another fee has this name',
          (name) => !otherNames.includes(name.toLowerCase()),
        ),
      isPercentage: yup.boolean().required(),
      taxable: yup.boolean().required(),
    })
    .noUnknown();
  return yup.lazy(({ isPercentage }: FeeValues) =>
    isPercentage
      ? commonSchema.shape({
          ratePct: percentageSchema,
          maxAmount: amountSchema,
          lineKinds: createLineKindsSchema(WORK_KINDS),
        })
      : commonSchema.shape({ amount: amountSchema.required('Enter the amount') }),
  );
}
