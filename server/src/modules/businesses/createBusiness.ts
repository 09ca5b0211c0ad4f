import {randomUUID} from 'node:crypto';
import {getDefaultTemplates, type Language, type TimeZone} from '@kilau/domain';
import type {Transaction} from '../../database/connection';
import {
  CURRENT_MEMBER_COLUMNS,
  lockUserWithoutMember,
} from '../account/memberships';
import {insertBranch} from '../branches/repository';
import {BUSINESS_COLUMNS, enterBusiness} from './repository';

const FIRST_VERSION = 1;

interface NewBusiness {
  name: string;
  language: Language;
  branchName: string;
  branchAddress: string;
  timeZone: TimeZone;
}

export async function createBusiness(
  transaction: Transaction,
  userId: string,
  {name, language, branchName, branchAddress, timeZone}: NewBusiness,
) {
  const {query} = transaction;
  const user = await lockUserWithoutMember(transaction, userId);
  const scope = {businessId: randomUUID(), version: FIRST_VERSION};
  await enterBusiness(transaction, scope.businessId);

  const business = await query
    .insertInto('businesses')
    .values({id: scope.businessId, version: scope.version, name, language})
    .returning(BUSINESS_COLUMNS)
    .executeTakeFirstOrThrow();
  await query.insertInto('businessCounters').values(scope).execute();
  await query
    .insertInto('messageTemplates')
    .values(
      getDefaultTemplates(language).map(template => ({...scope, ...template})),
    )
    .execute();
  const branch = await insertBranch(transaction, {
    ...scope,
    name: branchName,
    address: branchAddress,
    timeZone,
  });
  const member = await query
    .insertInto('members')
    .values({...scope, userId, role: 'owner', displayName: user.displayName})
    .returning(CURRENT_MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();

  return {business, branch, member};
}
