import type { Sql } from '../../core/database.ts';

export async function shareWithCoordinators(sql: Sql, id: string, shared: boolean): Promise<void> {
  await sql.run('update users set shares_with_coordinators = $2 where id = $1', [id, shared]);
}

export async function shareWithMembers(sql: Sql, id: string, shared: boolean): Promise<void> {
  await sql.run('update users set shares_with_members = $2 where id = $1', [id, shared]);
}

export async function markRecoveryCodeDue(sql: Sql, id: string, isDue: boolean): Promise<void> {
  await sql.run('update users set recovery_code_due = $2 where id = $1', [id, isDue]);
}
