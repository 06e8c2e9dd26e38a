import { createTestContext, TODAY } from '../../test/support/createTestContext';
import { addEggs, addHen, addObservation } from '../../test/support/records';
import { getGuideLine } from './guideService';
import { findHen } from './henService';

it('reports a 12.5% weight drop', async () => {
  const context = await createTestContext();
  const henId = await addHen(context);
  await addEggs(context, henId);
  await addObservation(context, henId, { date: '2026-05-31', weightG: 2000 });
  await addObservation(context, henId, { weightG: 1750 });
  const hen = await findHen(context, henId);
  const { text } = await getGuideLine(context, hen, TODAY, 'g');
  expect(text).toMatch(/^Marigold .*12\.5%/);
});
