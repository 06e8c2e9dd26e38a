import { getLastSevenDays, listDates, type LocalDate } from '../domain/dates';
import { sumEggs } from '../domain/eggs';
import type { Flock } from '../domain/flock';
import { selectHens } from './henService';
import type { ServiceContext } from './serviceContext';

export async function getFlock(
  { database }: ServiceContext,
  today: LocalDate,
): Promise<Flock> {
  const week = getLastSevenDays(today);
  const liveHenIds = database.selectFrom('hen').select('id');
  const hens = await selectHens(database).execute();
  const eggRecords = await database
    .selectFrom('eggRecord')
    .select(['henId', 'date', 'count'])
    .where('henId', 'in', liveHenIds)
    .where(eb => eb.between('date', week.start, week.end))
    .execute();
  const openVetEntries = await database
    .selectFrom('healthEntry')
    .select('henId')
    .where('henId', 'in', liveHenIds.where('hen.status', '=', 'active'))
    .where('status', '=', 'open')
    .where('vetFlag', '=', true)
    .execute();

  const flockHens = hens.map(hen => ({
    ...hen,
    todayEggCount: sumEggs(
      eggRecords.filter(
        record => record.date === today && record.henId === hen.id,
      ),
    ),
    hasOpenVetFlag: openVetEntries.some(entry => entry.henId === hen.id),
  }));
  return {
    activeHens: flockHens.filter(hen => hen.status === 'active'),
    archivedHens: flockHens.filter(hen => hen.status !== 'active'),
    dailyEggCounts: listDates(week).map(date =>
      sumEggs(eggRecords.filter(record => record.date === date)),
    ),
  };
}
