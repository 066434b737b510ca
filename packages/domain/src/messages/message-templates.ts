import { z } from 'zod';
import type { Role } from '../accounts/account-schemas.ts';
import { dateSchema } from '../dates/dates.ts';
import { paySchema } from '../offers/pay.ts';
import { accommodationSchema, transportSchema } from '../offers/work-conditions.ts';
import { qualificationCodeSchema } from '../qualifications/qualification-schemas.ts';

/** `time` is `HH:mm` in MARKET_TIME_ZONE. */
export const callParametersSchema = z.object({ date: dateSchema, time: z.iso.time({ precision: -1 }) });
export const startDateParametersSchema = z.object({ date: dateSchema });
export const documentParametersSchema = z.object({ qualification: qualificationCodeSchema });

const documentAvailabilitySchema = z.enum(['in_profile', 'will_add', 'not_held']);
const roomOccupancySchema = z.enum(['single', 'double', 'shared']);
const toolsSchema = z.enum(['provided', 'own']);

/** A message that is stored as a code with parameters, and that each party reads in its own language. */
export const templateContentSchema = z.discriminatedUnion('template', [
  z.object({ template: z.enum(['propose_call', 'confirm_call']), parameters: callParametersSchema }),
  z.object({ template: z.enum(['propose_start_date', 'confirm_start_date']), parameters: startDateParametersSchema }),
  z.object({ template: z.literal('request_document'), parameters: documentParametersSchema }),
  z.object({
    template: z.literal('reply_document'),
    parameters: documentParametersSchema.extend({ choice: documentAvailabilitySchema }),
  }),
  z.object({
    template: z.enum([
      'ask_start_date',
      'ask_pay',
      'ask_expected_pay',
      'ask_accommodation',
      'ask_room_occupancy',
      'ask_transport',
      'ask_tools',
    ]),
    parameters: z.object({}).default({}),
  }),
  z.object({ template: z.enum(['reply_pay', 'reply_expected_pay']), parameters: paySchema }),
  z.object({ template: z.literal('reply_accommodation'), parameters: z.object({ choice: accommodationSchema }) }),
  z.object({ template: z.literal('reply_room_occupancy'), parameters: z.object({ choice: roomOccupancySchema }) }),
  z.object({ template: z.literal('reply_transport'), parameters: z.object({ choice: transportSchema }) }),
  z.object({ template: z.literal('reply_tools'), parameters: z.object({ choice: toolsSchema }) }),
]);
export type TemplateContent = z.infer<typeof templateContentSchema>;
export type TemplateCode = TemplateContent['template'];

const TEMPLATE_SENDERS: Record<TemplateCode, Role | 'either'> = {
  propose_call: 'either',
  confirm_call: 'either',
  ask_start_date: 'company',
  propose_start_date: 'either',
  confirm_start_date: 'either',
  request_document: 'company',
  reply_document: 'tradesperson',
  ask_pay: 'tradesperson',
  reply_pay: 'company',
  ask_expected_pay: 'company',
  reply_expected_pay: 'tradesperson',
  ask_accommodation: 'tradesperson',
  reply_accommodation: 'company',
  ask_room_occupancy: 'tradesperson',
  reply_room_occupancy: 'company',
  ask_transport: 'tradesperson',
  reply_transport: 'company',
  ask_tools: 'tradesperson',
  reply_tools: 'company',
};

export function canSendTemplate(template: TemplateCode, role: Role | null): boolean {
  return TEMPLATE_SENDERS[template] === 'either' || TEMPLATE_SENDERS[template] === role;
}

/** The templates whose parameters the sender enters in a form. */
export type FormTemplateCode = Extract<
  TemplateCode,
  'propose_call' | 'propose_start_date' | 'request_document' | 'reply_pay' | 'reply_expected_pay'
>;

/** A template that a user can choose: ready to send, or still without its parameters. */
export type TemplateOption = TemplateContent | { template: FormTemplateCode; parameters: null };

/** Returns the replies that a template offers to its recipient. */
export function listReplyOptions({ template, parameters }: TemplateContent): TemplateOption[] {
  switch (template) {
    case 'propose_call':
      return [
        { template: 'propose_call', parameters: null },
        { template: 'confirm_call', parameters },
      ];
    case 'propose_start_date':
      return [
        { template: 'propose_start_date', parameters: null },
        { template: 'confirm_start_date', parameters },
      ];
    case 'ask_start_date':
      return [{ template: 'propose_start_date', parameters: null }];
    case 'ask_pay':
      return [{ template: 'reply_pay', parameters: null }];
    case 'ask_expected_pay':
      return [{ template: 'reply_expected_pay', parameters: null }];
    case 'request_document':
      return documentAvailabilitySchema.options.map((choice) => ({
        template: 'reply_document',
        parameters: { ...parameters, choice },
      }));
    case 'ask_accommodation':
      return accommodationSchema.options.map((choice) => ({
        template: 'reply_accommodation',
        parameters: { choice },
      }));
    case 'ask_room_occupancy':
      return roomOccupancySchema.options.map((choice) => ({
        template: 'reply_room_occupancy',
        parameters: { choice },
      }));
    case 'ask_transport':
      return transportSchema.options.map((choice) => ({ template: 'reply_transport', parameters: { choice } }));
    case 'ask_tools':
      return toolsSchema.options.map((choice) => ({ template: 'reply_tools', parameters: { choice } }));
    default:
      return [];
  }
}

function getQualificationCode({ parameters }: TemplateContent): string | undefined {
  return 'qualification' in parameters ? parameters.qualification : undefined;
}

/** Whether `laterContent` answers or replaces `content`, which then offers no replies. */
export function isResolvedBy(content: TemplateContent, laterContent: TemplateContent): boolean {
  return (
    [content, ...listReplyOptions(content)].some(({ template }) => template === laterContent.template) &&
    getQualificationCode(content) === getQualificationCode(laterContent)
  );
}

/** A date before `today` can be neither proposed nor confirmed. */
export function hasPastDate({ parameters }: TemplateOption, today: string): boolean {
  return parameters !== null && 'date' in parameters && parameters.date < today;
}
