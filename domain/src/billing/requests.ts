import { opaqueStringSchema } from '../validation/scalars.ts';
import { defineObject, type Infer } from '../validation/schema.ts';

export const submitPurchaseSchema = defineObject({
  transactionId: opaqueStringSchema,
});
export type SubmitPurchaseRequest = Infer<typeof submitPurchaseSchema>;
