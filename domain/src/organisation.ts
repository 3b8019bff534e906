import { z } from 'zod';
import { addressText, nameText, proseText, shortText } from './fields';
import { LOW_NUMBERS, prefixSchema } from './numbering';

/** What a notice prints about its council. Blank wording prints as a neutral default. */
export const councilSchema = z.object({
  name: nameText.min(1),
  phone: shortText.default(''),
  email: nameText.default(''),
  website: nameText.default(''),
  postalAddress: addressText.default(''),
  paymentInstructions: proseText.default(''),
  /** The council's own payment page. `{reference}` stands for the payment reference. */
  paymentUrl: addressText.regex(/^(https:\/\/\S+)?$/, 'An https:// address').default(''),
  bpayBillerCode: z
    .string()
    .regex(/^(\d{3,10})?$/, '3 to 10 digits')
    .default(''),
  noticeTitle: shortText.default(''),
  reviewWording: proseText.default(''),
  paymentPlanWording: proseText.default(''),
  courtWording: proseText.default(''),
  nominationWording: proseText.default(''),
  nonPaymentWording: proseText.default(''),
  /** A demonstration council, whose notices print marked SAMPLE. */
  sample: z.boolean().default(false),
});
export type Council = z.infer<typeof councilSchema>;

/** All that the back office supplies about the organisation. */
export const organisationSettingsSchema = councilSchema.extend({
  prefix: prefixSchema,
  defaultDueDays: z.int().min(1).max(365).default(28),
  /** Phones ask for another block at this many numbers left. */
  refillLevel: z.int().min(LOW_NUMBERS).max(1000).default(LOW_NUMBERS),
});
export type OrganisationSettings = z.infer<typeof organisationSettingsSchema>;

export const organisationSchema = organisationSettingsSchema.extend({ id: z.uuid() });
export type Organisation = z.infer<typeof organisationSchema>;
