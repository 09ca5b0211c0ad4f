import {
  LANGUAGES,
  ROLES,
  ROUNDING_MODES,
  SERVICE_ICON_NAMES,
  TEMPLATE_STATUSES,
  TIME_ZONES,
  UNITS,
  type Branch,
  type Business,
  type Customer,
  type Member,
  type MessageTemplate,
  type Service,
} from '@kilau/domain';
import {z} from 'zod';

// Response schemas. Each is a named component of openapi.json.

const versionedRecordSchema = z.object({
  id: z.string(),
  version: z.number(),
});

export const businessSchema = versionedRecordSchema
  .extend({
    name: z.string(),
    language: z.enum(LANGUAGES),
    roundingMode: z.enum(ROUNDING_MODES),
    roundingMultiple: z.number(),
    receiptHeader: z.string(),
    receiptFooter: z.string(),
    fragrances: z.array(z.string()),
    employeesCanCorrectOrders: z.boolean(),
  })
  .meta({id: 'Business'}) satisfies z.ZodType<Business>;

export const branchSchema = versionedRecordSchema
  .extend({
    name: z.string(),
    branchCode: z.string(),
    address: z.string(),
    phone: z.string(),
    timeZone: z.enum(TIME_ZONES),
    active: z.boolean(),
  })
  .meta({id: 'Branch'}) satisfies z.ZodType<Branch>;

export const memberSchema = versionedRecordSchema
  .extend({
    role: z.enum(ROLES),
    branchId: z.string().nullable(),
    displayName: z.string(),
    active: z.boolean(),
  })
  .meta({id: 'Member'}) satisfies z.ZodType<Member>;

/** The signed-in user's own membership. */
export const currentMemberSchema = memberSchema
  .pick({id: true, role: true, branchId: true, displayName: true})
  .extend({businessId: z.string()})
  .meta({id: 'CurrentMember'});

export const serviceSchema = versionedRecordSchema
  .extend({
    name: z.string(),
    unit: z.enum(UNITS),
    price: z.number(),
    branchPrices: z.array(z.object({branchId: z.string(), price: z.number()})),
    minimumQuantity: z.number().nullable(),
    estimatedDays: z.number(),
    turnaroundHours: z.number().nullable(),
    iconName: z.enum(SERVICE_ICON_NAMES),
    active: z.boolean(),
    deleted: z.boolean(),
  })
  .meta({id: 'Service'}) satisfies z.ZodType<Service>;

export const templateSchema = versionedRecordSchema
  .extend({
    status: z.enum(TEMPLATE_STATUSES),
    body: z.string(),
    enabled: z.boolean(),
  })
  .meta({id: 'MessageTemplate'}) satisfies z.ZodType<MessageTemplate>;

export const customerSchema = versionedRecordSchema
  .extend({
    name: z.string(),
    phone: z.string().nullable(),
    address: z.string(),
    note: z.string(),
    archived: z.boolean(),
    hasOrders: z.boolean(),
    deleted: z.boolean(),
    updatedAt: z.string(),
  })
  .meta({id: 'Customer'}) satisfies z.ZodType<Customer>;
