import { shiftDate } from '../../src/domain/dates';
import {
  getGuideLine,
  getObservationComparison,
} from '../../src/services/guideService';
import { saveHealthEntry } from '../../src/services/healthService';
import { archiveHen, findHen } from '../../src/services/henService';
import { createTestContext, TODAY } from './createTestContext';
import {
  addCareEntry,
  addEggs,
  addHealthEntry,
  addHen,
  addObservation,
  buildHealthInput,
} from './records';

export function getDateDaysAgo(dayCount) {
  return shiftDate(TODAY, -dayCount);
}

/** One hen's journal at 21:00 on `TODAY`. Each add function takes the entry's age in days. */
export async function createGuideJournal(henFields = {}) {
  const context = await createTestContext(`${TODAY}T21:00:00`);
  const henId = await addHen(context, henFields);
  const bindAdd =
    addEntry =>
    (daysAgo = 0, fields = {}) =>
      addEntry(context, henId, { date: getDateDaysAgo(daysAgo), ...fields });
  return {
    context,
    henId,
    addEggs: bindAdd(addEggs),
    addObservation: bindAdd(addObservation),
    addHealthEntry: bindAdd(addHealthEntry),
    addCareEntry: bindAdd(addCareEntry),
    resolveHealthEntry: (id, daysAgo, symptomCode) =>
      saveHealthEntry(context, {
        henId,
        id,
        input: buildHealthInput({
          date: getDateDaysAgo(daysAgo),
          symptomCode,
          status: 'resolved',
        }),
      }),
    archive: status =>
      archiveHen(context, { id: henId, input: { status, date: TODAY } }),
    getLine: async (today = TODAY, unit = 'g') =>
      getGuideLine(context, await findHen(context, henId), today, unit),
    getComparison: async (observationId, unit = 'g') =>
      getObservationComparison(
        context,
        await findHen(context, henId),
        observationId,
        TODAY,
        unit,
      ),
  };
}
