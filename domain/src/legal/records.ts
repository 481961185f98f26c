import { stringSchema } from '../validation/scalars.ts';
import { defineObject, type Infer } from '../validation/schema.ts';

export const contactSchema = defineObject({ email: stringSchema });
export type Contact = Infer<typeof contactSchema>;
