/** Each phrase follows "the" inside a sentence. Keyed by symptom code. */
const SYMPTOM_PHRASES: Partial<Record<string, string>> = {
  sourCrop: 'sour crop',
  hardCrop: 'hard crop',
  darkComb: 'dark comb',
  labouredBreathing: 'laboured breathing',
  bloodInDroppings: 'blood in her droppings',
  lameness: 'lameness',
  swollenAbdomen: 'swollen abdomen',
  straining: 'straining',
  prolapse: 'tissue at her vent',
  wound: 'injury',
  maggots: 'maggots',
  collapse: 'collapse or loss of balance',
  hunched: 'hunched posture',
  notEating: 'loss of appetite',
  swollenFace: 'swollen face',
  sneezing: 'sneezing or runny eyes',
  swollenFoot: 'swollen foot',
  repeatedSoftShells: 'soft shells',
  paleCombLaying: 'pale comb',
  wateryDroppings: 'watery droppings',
  mites: 'mites or lice',
  combScabs: 'scabs on her comb',
  paleCombMoulting: 'pale comb',
  featherLoss: 'feather loss',
  broody: 'broodiness',
  oddEgg: 'odd egg',
};

/** A restored entry can hold a code from a newer release, hence the general phrase. */
export function getSymptomPhrase(symptomCode: string | null): string {
  return SYMPTOM_PHRASES[symptomCode ?? ''] ?? 'trouble';
}
