import {
  CARE_TYPE_LABELS,
  COMB_COLOUR_LABELS,
  CROP_STATE_LABELS,
  EGG_FLAG_LABELS,
  MOULT_STAGE_DESCRIPTIONS,
} from '../constants/labels';
import { findSymptom } from '../constants/symptoms';
import { listEggFlags } from './eggs';
import { compactList } from './lists';
import { formatCount } from './numbers';
import type { JournalEntry, ObservationDetail } from './records';
import { formatWeight, getWeightChange, type WeightUnit } from './weight';

export interface EntryText {
  title: string;
  details: string[];
  tags: string[];
}

function describeWeight(
  observation: ObservationDetail,
  unit: WeightUnit,
): string | null {
  if (observation.weightG === null) {
    return null;
  }
  const weight = formatWeight(observation.weightG, unit);
  const percent = getWeightChange(observation)?.percent ?? 0;
  return percent === 0
    ? weight
    : `${weight} · ${percent < 0 ? 'down' : 'up'} ${Math.abs(percent)}%`;
}

function describeObservation(
  observation: ObservationDetail,
  unit: WeightUnit,
): EntryText {
  const { combColour, moultStage, cropState } = observation;
  const [title = 'Observation', ...otherFindings] = compactList([
    describeWeight(observation, unit),
    combColour && `${COMB_COLOUR_LABELS[combColour]} comb`,
    moultStage && MOULT_STAGE_DESCRIPTIONS[moultStage],
    cropState && `Crop ${CROP_STATE_LABELS[cropState].toLowerCase()}`,
  ]);
  return {
    title,
    details: compactList([
      ...otherFindings,
      observation.combNote,
      observation.note,
    ]),
    tags: [],
  };
}

/** The words of an entry's row, without its date. */
export function describeEntry(
  { type, record }: JournalEntry,
  unit: WeightUnit,
): EntryText {
  switch (type) {
    case 'eggRecord':
      return {
        title: formatCount(record.count, 'egg'),
        details: compactList([record.note]),
        tags: listEggFlags(record).map(flag => EGG_FLAG_LABELS[flag]),
      };
    case 'observation':
      return describeObservation(record, unit);
    case 'healthEntry':
      return {
        title: findSymptom(record.symptomCode)?.label ?? 'Health note',
        details: compactList([record.text]),
        tags: record.status === 'resolved' ? ['Resolved'] : [],
      };
    case 'careEntry':
      return {
        title: compactList([CARE_TYPE_LABELS[record.type], record.item]).join(
          ' · ',
        ),
        details: compactList([record.amount]),
        tags: [],
      };
  }
}
