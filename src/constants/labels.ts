import type {
  ArchiveStatus,
  CareType,
  ChoreKind,
  CombColour,
  CropState,
  EggFlag,
  HealthStatus,
  MoultStage,
  Temperament,
} from '../domain/records';

export const APP_NAME = 'Backyard Hen Record';

export const VET_FLAG_LABEL = 'Worth showing a vet';

export const TEMPERAMENT_LABELS: Record<Temperament, string> = {
  calm: 'Calm',
  friendly: 'Friendly',
  bossy: 'Bossy',
  flighty: 'Flighty',
  broody: 'Broody',
};

export const ARCHIVE_STATUS_LABELS: Record<ArchiveStatus, string> = {
  deceased: 'Deceased',
  rehomed: 'Rehomed',
};

export const EGG_FLAG_LABELS: Record<EggFlag, string> = {
  softShell: 'Soft shell',
  doubleYolk: 'Double yolk',
  abnormal: 'Abnormal',
};

export const COMB_COLOUR_LABELS: Record<CombColour, string> = {
  brightRed: 'Bright red',
  pink: 'Pink',
  pale: 'Pale',
  purpleDark: 'Purple or dark',
  scabbed: 'Scabbed',
};

export const MOULT_STAGE_LABELS: Record<MoultStage, string> = {
  none: 'None',
  starting: 'Starting',
  heavy: 'Heavy',
  regrowing: 'Regrowing',
};

/** For use without the label "Moult" beside it. */
export const MOULT_STAGE_DESCRIPTIONS: Record<MoultStage, string> = {
  none: 'Not moulting',
  starting: 'Starting to moult',
  heavy: 'Heavy moult',
  regrowing: 'Regrowing feathers',
};

export const CROP_STATE_LABELS: Record<CropState, string> = {
  emptyAm: 'Empty this morning',
  soft: 'Soft',
  hard: 'Hard',
  squishySour: 'Squishy or sour',
};

export const HEALTH_STATUS_LABELS: Record<HealthStatus, string> = {
  open: 'Open',
  resolved: 'Resolved',
};

export const CARE_TYPE_LABELS: Record<CareType, string> = {
  feed: 'Feed',
  treat: 'Treat',
  dustBath: 'Dust bath',
};

export const CHORE_LABELS: Record<ChoreKind, string> = {
  runClean: 'Run cleaning',
  bedding: 'Bedding change',
  predatorCheck: 'Predator check',
};
