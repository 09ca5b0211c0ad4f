import {getDeviceCode} from '@kilau/domain';
import {sql} from 'kysely';
import type {MemberTransaction} from '../../database/database';

/** Returns the installation's device code, issuing one on the first call. */
export async function registerDevice(
  {query, member: {businessId}}: MemberTransaction,
  installationId: string,
): Promise<string> {
  const {deviceCount} = await query
    .selectFrom('businessCounters')
    .select('deviceCount')
    .where('businessId', '=', businessId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const device = await query
    .selectFrom('devices')
    .select('deviceCode')
    .where('installationId', '=', installationId)
    .executeTakeFirst();
  if (device) {
    return device.deviceCode;
  }

  const deviceCode = getDeviceCode(deviceCount);
  await query
    .insertInto('devices')
    .values({businessId, installationId, deviceCode})
    .execute();
  await query
    .updateTable('businessCounters')
    .set({deviceCount: deviceCount + 1})
    .where('businessId', '=', businessId)
    .execute();
  return deviceCode;
}

/**
 * Notes that an installation pulled a branch. It ignores an unknown installation
 * or branch, and writes at most once a minute, so most pulls commit nothing.
 */
export async function recordDeviceSync(
  {query, member}: MemberTransaction,
  {installationId, branchId}: {installationId: string; branchId: string},
): Promise<void> {
  await sql`
    INSERT INTO device_syncs (business_id, branch_id, installation_id, member_id, synced_at)
    SELECT business_id, branches.id, installation_id, ${member.id}, now()
    FROM devices JOIN branches USING (business_id)
    WHERE installation_id = ${installationId} AND branches.id = ${branchId}
      AND NOT EXISTS (
        SELECT FROM device_syncs
        WHERE branch_id = ${branchId} AND installation_id = ${installationId}
          AND synced_at > now() - interval '1 minute'
      )
    ON CONFLICT (business_id, branch_id, installation_id)
    DO UPDATE SET member_id = excluded.member_id, synced_at = excluded.synced_at
  `.execute(query);
}

export function listDeviceSyncs({query}: MemberTransaction) {
  return query
    .selectFrom('deviceSyncs')
    .innerJoin(
      'devices',
      'devices.installationId',
      'deviceSyncs.installationId',
    )
    .select(['deviceCode', 'branchId', 'memberId', 'syncedAt as lastSyncedAt'])
    .orderBy('syncedAt', 'desc')
    .execute();
}
