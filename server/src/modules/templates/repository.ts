import {
  getDefaultTemplates,
  type Language,
  type MessageTemplate,
} from '@kilau/domain';
import type {MemberTransaction} from '../../database/database';
import {ApiError} from '../../errors';

export const TEMPLATE_COLUMNS = [
  'id',
  'version',
  'status',
  'body',
  'enabled',
] as const satisfies (keyof MessageTemplate)[];

export function listTemplates({
  query,
}: MemberTransaction): Promise<MessageTemplate[]> {
  return query
    .selectFrom('messageTemplates')
    .select(TEMPLATE_COLUMNS)
    .orderBy('status')
    .execute();
}

export function updateTemplate(
  {query, version}: MemberTransaction,
  templateId: string,
  changes: Partial<Pick<MessageTemplate, 'body' | 'enabled'>>,
): Promise<MessageTemplate> {
  return query
    .updateTable('messageTemplates')
    .set({...changes, version})
    .where('id', '=', templateId)
    .returning(TEMPLATE_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'not_found', `No template has id ${templateId}.`),
    );
}

/** Switches the templates that the owner has not rewritten to `toLanguage`. */
export async function translateDefaultTemplates(
  {query, version}: MemberTransaction,
  fromLanguage: Language,
  toLanguage: Language,
): Promise<void> {
  const previousBodies = getDefaultTemplates(fromLanguage).map(
    template => template.body,
  );
  for (const {status, body} of getDefaultTemplates(toLanguage)) {
    await query
      .updateTable('messageTemplates')
      .set({body, version})
      .where('status', '=', status)
      .where('body', 'in', previousBodies)
      .execute();
  }
}
