import { createSingleEggInput } from '../../src/domain/eggs';
import { saveCareEntry } from '../../src/services/careService';
import { saveEggRecord } from '../../src/services/eggService';
import { saveHealthEntry } from '../../src/services/healthService';
import { saveHen } from '../../src/services/henService';
import { saveObservation } from '../../src/services/observationService';
import { createDraftPhoto } from '../../src/services/photoService';
import { TODAY } from './createTestContext';

// Each add function writes through the real service and resolves to the record's id.

export function buildHenInput(fields = {}) {
  return {
    name: 'Marigold',
    breed: null,
    hatchDate: null,
    temperament: null,
    temperamentNote: null,
    note: null,
    ...fields,
  };
}

export function buildEggInput(fields = {}) {
  return { ...createSingleEggInput(TODAY), ...fields };
}

export function buildObservationInput({
  date = TODAY,
  time = '07:20',
  ...fields
} = {}) {
  return {
    date,
    at: new Date(`${date}T${time}`).toISOString(),
    combColour: null,
    combNote: null,
    weightG: null,
    moultStage: null,
    cropState: null,
    note: null,
    ...fields,
  };
}

export function buildHealthInput(fields = {}) {
  return {
    date: TODAY,
    symptomCode: null,
    text: 'Quiet today',
    status: 'open',
    ...fields,
  };
}

export function buildCareInput(fields = {}) {
  return {
    type: 'treat',
    date: TODAY,
    item: 'Mealworms',
    amount: null,
    ...fields,
  };
}

export function createTestPhoto(context, base64 = 'cGhvdG8=') {
  return createDraftPhoto(context, context.photoFiles.writeTemporary(base64));
}

export function addHen(context, { photo, ...fields } = {}) {
  return saveHen(context, { input: buildHenInput(fields), photo });
}

export function addEggs(context, henId, fields = {}) {
  return saveEggRecord(context, { henId, input: buildEggInput(fields) });
}

export function addObservation(context, henId, { photo, ...fields } = {}) {
  return saveObservation(context, {
    henId,
    input: buildObservationInput(fields),
    photo,
  });
}

export function addHealthEntry(context, henId, fields = {}) {
  return saveHealthEntry(context, { henId, input: buildHealthInput(fields) });
}

export function addCareEntry(context, henId, fields = {}) {
  return saveCareEntry(context, { henId, input: buildCareInput(fields) });
}
