import fc from 'fast-check';
import { RuleError } from '../../../src/domain/ruleError';
import { deleteRecord } from '../../../src/services/deletionService';
import { addEggToday, saveEggRecord } from '../../../src/services/eggService';
import { TODAY } from '../../support/createTestContext';
import {
  addHen,
  addObservation,
  buildEggInput,
  createTestPhoto,
} from '../../support/records';
import { failWith, loseResponse, runBeforeResponse } from './faults';
import { renameHen, replaceHenPhoto } from './fixture';
import { readRows } from './journal';
import { CrashError } from './simulatedPhone';

/** What the keeper did on all phones. The expected end state is derived from it. */
export function createHistory() {
  return {
    henIds: [],
    eggs: [],
    photos: [],
    deletedIds: new Set(),
    renameCount: 0,
  };
}

/** Makes an edit of one row of `table`, or nothing if it is empty. Rows are in insertion order, since ids are random. */
function editRow(table, edit) {
  return async (phone, choice, history) => {
    const rows = await readRows(phone, table);
    if (rows.length > 0) {
      await edit(phone, rows[choice % rows.length], history);
    }
  };
}

function deleteRow(type) {
  return editRow(type, async (phone, { id }, history) => {
    await deleteRecord(phone, { type, id });
    history.deletedIds.add(id);
  });
}

function createUniqueContent({ photos }) {
  return btoa(`photo ${photos.length}`);
}

const EDITS = {
  async addHen(phone, _, history) {
    history.henIds.push(await addHen(phone));
  },
  renameHen: editRow('hen', (phone, { id }, history) =>
    renameHen(phone, id, `Name ${++history.renameCount}`),
  ),
  addEgg: editRow('hen', async (phone, { id: henId }, history) => {
    history.eggs.push({ id: await addEggToday(phone, henId), henId });
  }),
  editEgg: editRow('eggRecord', (phone, { id, henId, date, softShell }) =>
    saveEggRecord(phone, {
      id,
      henId,
      input: buildEggInput({ date, softShell: !softShell }),
    }),
  ),
  addObservationWithPhoto: editRow('hen', async (phone, hen, history) => {
    const base64 = createUniqueContent(history);
    const photo = await createTestPhoto(phone, base64);
    const id = await addObservation(phone, hen.id, {
      date: '2026-01-01',
      photo,
    });
    history.photos.push({ id: photo.id, ownerIds: [id, hen.id], base64 });
  }),
  replacePhoto: editRow('hen', async (phone, hen, history) => {
    const previousPhotos = await readRows(phone, 'photo');
    const base64 = createUniqueContent(history);
    const id = await replaceHenPhoto(phone, hen.id, base64);
    history.photos.push({ id, ownerIds: [hen.id], base64 });
    previousPhotos
      .filter(photo => photo.ownerId === hen.id)
      .forEach(photo => history.deletedIds.add(photo.id));
  }),
  deleteHen: deleteRow('hen'),
  deleteEgg: deleteRow('eggRecord'),
  deleteObservation: deleteRow('observation'),
};

async function runEdit({ edit, choice }, phone, history) {
  try {
    await EDITS[edit](phone, choice, history);
  } catch (error) {
    // The daily egg limit, or an entry whose hen has not been pulled yet.
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
}

async function syncWithHook(phone, methodName, handler) {
  phone.interceptNext(methodName, handler);
  await phone.sync();
  phone.clearHooks();
}

async function crashDuring(phone, operationCount, action) {
  phone.crashAfter(operationCount);
  try {
    await action();
  } catch (error) {
    if (!(error instanceof CrashError)) {
      throw error;
    }
  }
  // The launch is offline, so that its cycle does not repair the crash before the next step.
  phone.api.setFailure('offline');
  await phone.restart();
  await phone.sync();
  phone.api.setFailure(null);
}

const STEPS = {
  edit: ({ step, phone, history }) => runEdit(step, phone, history),
  sync: ({ phone }) => phone.sync(),
  // A few fixed values, so that two phones often write the same `updatedAt`.
  setClock: ({ step, phone }) =>
    phone.clock.set(
      `${['2026-02-01', TODAY, '2031-01-01'][step.choice % 3]}T12:00:00`,
    ),
  loseRequest: ({ step, phone }) =>
    syncWithHook(phone, step.methodName, failWith('offline')),
  loseResponse: ({ step, phone }) =>
    syncWithHook(phone, step.methodName, loseResponse),
  editDuringRequest: ({ step, phone, history }) =>
    syncWithHook(
      phone,
      step.methodName,
      runBeforeResponse(() => runEdit(step, phone, history)),
    ),
  syncOtherPhoneDuringRequest: ({ step, phone, nextPhone }) =>
    syncWithHook(phone, step.methodName, runBeforeResponse(nextPhone.sync)),
  crashDuringSync: ({ step, phone }) =>
    crashDuring(phone, step.choice, phone.sync),
  crashDuringSignIn: ({ step, phone }) =>
    crashDuring(phone, step.choice, phone.signIn),
};

export const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...Array(7).fill('edit'),
    'sync',
    ...Object.keys(STEPS),
  ),
  phoneIndex: fc.nat(5),
  edit: fc.constantFrom('addEgg', 'renameHen', ...Object.keys(EDITS)),
  methodName: fc.constantFrom(
    'pushRecords',
    'pullRecords',
    'uploadPhoto',
    'downloadPhoto',
  ),
  /** Selects a row, a clock value or the operation at which the app crashes. */
  choice: fc.noBias(fc.nat(60)),
});

export function runStep(step, phones, history) {
  return STEPS[step.kind]({
    step,
    history,
    phone: phones[step.phoneIndex % phones.length],
    nextPhone: phones[(step.phoneIndex + 1) % phones.length],
  });
}
