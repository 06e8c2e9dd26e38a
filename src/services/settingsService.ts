import type { SettingsTable } from '../database/schema';
import type { WeightUnit } from '../domain/weight';
import type { ServiceContext } from './serviceContext';

export function getSettings({
  database,
}: ServiceContext): Promise<SettingsTable> {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export async function setWeightUnit(
  { database }: ServiceContext,
  unit: WeightUnit,
): Promise<void> {
  await database.updateTable('settings').set({ unit }).execute();
}
