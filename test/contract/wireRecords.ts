import { createRecordId } from '../../src/database/recordStore';
import {
  buildCareInput,
  buildEggInput,
  buildHealthInput,
  buildHenInput,
  buildObservationInput,
} from '../support/records';

export const EARLIER = '2026-06-10T08:00:00.001Z';
export const LATER = '2026-06-10T08:00:00.002Z';

/** An 8 by 8 grey JPEG. */
export const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

const HEN_ID = createRecordId();
const DATA_BY_TYPE = {
  hen: buildHenInput({
    note: 'Große 🐔 "\'; --',
    status: 'active',
    statusDate: null,
    createdAt: EARLIER,
  }),
  eggRecord: buildEggInput({ henId: HEN_ID }),
  observation: buildObservationInput({ henId: HEN_ID, weightG: 2000 }),
  healthEntry: buildHealthInput({
    henId: HEN_ID,
    vetFlag: false,
    resolvedAt: null,
  }),
  careEntry: buildCareInput({ henId: HEN_ID }),
  coopTask: { kind: 'bedding', intervalDays: 14 },
  coopLog: { kind: 'bedding', date: '2026-06-10', note: null },
  photo: {
    ownerType: 'hen',
    ownerId: HEN_ID,
    takenAt: EARLIER,
    width: 8,
    height: 8,
  },
};

export function buildRecord(type, fields = {}) {
  return {
    type,
    id: type === 'coopTask' ? 'bedding' : createRecordId(),
    updatedAt: EARLIER,
    deleted: false,
    data: { ...DATA_BY_TYPE[type], ...fields },
  };
}

export function editRecord(record, updatedAt, fields = {}) {
  return { ...record, updatedAt, data: { ...record.data, ...fields } };
}

export function toTombstone(record, updatedAt) {
  return { ...record, updatedAt, deleted: true, data: null };
}
