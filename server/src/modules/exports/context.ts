import {
  getBusinessDate,
  getBusinessTime,
  type Branch,
  type Language,
} from '@kilau/domain';
import type {MemberTransaction} from '../../database/database';
import {createBranchNotFoundError, listBranches} from '../branches/repository';
import {getBusiness} from '../businesses/repository';
import {listMembers} from '../staff/repository';
import type {ExportQuery} from './schemas';
import type {DateCell} from './table';
import {ENGLISH_TEXT, type ExportText} from './text/en';
import {INDONESIAN_TEXT} from './text/id';

/**
 * Runs `work` in a transaction of its own. An export takes one for each page,
 * so a slow download holds no database connection.
 */
export type Reader = <Result>(
  work: (transaction: MemberTransaction) => Promise<Result>,
) => Promise<Result>;

export interface ExportContext {
  read: Reader;
  language: Language;
  text: ExportText;
  branches: Branch[];
  getBranchName(branchId: string): string;
  getMemberName(memberId: string): string;
  /** The wall-clock time of `timestamp` in the branch. */
  getLocalTime(timestamp: string, branchId: string): DateCell;
}

const EXPORT_TEXT = {en: ENGLISH_TEXT, id: INDONESIAN_TEXT};

export async function createExportContext(
  read: Reader,
  query: ExportQuery,
): Promise<ExportContext> {
  const {business, branches, members} = await read(async transaction => ({
    business: await getBusiness(transaction),
    branches: await listBranches(transaction),
    members: await listMembers(transaction),
  }));
  const branchesById = new Map(branches.map(branch => [branch.id, branch]));
  if (query.branch && !branchesById.has(query.branch)) {
    throw createBranchNotFoundError(query.branch);
  }
  const memberNames = new Map(
    members.map(({id, displayName}) => [id, displayName]),
  );
  const language = query.language ?? business.language;
  return {
    read,
    language,
    text: EXPORT_TEXT[language],
    branches,
    getBranchName: branchId => branchesById.get(branchId)?.name ?? '',
    getMemberName: memberId => memberNames.get(memberId) ?? '',
    getLocalTime: (timestamp, branchId) => {
      const timeZone = branchesById.get(branchId)?.timeZone ?? 'Asia/Jakarta';
      return {
        date: `${getBusinessDate(timestamp, timeZone)} ${getBusinessTime(timestamp, timeZone)}`,
      };
    },
  };
}
