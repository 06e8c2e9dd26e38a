export interface Symptom {
  /** Stored in health entries. A released code never changes. */
  code: string;
  label: string;
  /** What the sign looks like and what it can mean. */
  plainText: string;
  vetWorthy: boolean;
  /** True if a vet should see her on the day that the sign appears. */
  sameDay: boolean;
}

type VetAdvice = Pick<Symptom, 'vetWorthy' | 'sameDay'>;

const VET_TODAY: VetAdvice = { vetWorthy: true, sameDay: true };
const VET: VetAdvice = { vetWorthy: true, sameDay: false };
const NO_VET: VetAdvice = { vetWorthy: false, sameDay: false };

export const SYMPTOMS: Symptom[] = [
  {
    code: 'sourCrop',
    label: 'Sour crop',
    ...VET,
    plainText:
      'A crop that is still squishy in the morning, often with a sour smell. It is usually an overgrowth of yeast.',
  },
  {
    code: 'hardCrop',
    label: 'Hard crop in the morning',
    ...VET,
    plainText:
      'A crop that is still hard before she has eaten suggests a blockage. A full crop in the evening is normal.',
  },
  {
    code: 'darkComb',
    label: 'Purple or dark comb',
    ...VET_TODAY,
    plainText:
      'A comb that has turned purple, blue or dark points to poor circulation or trouble breathing, and can be a sign of bird flu. Silkies, Ayam Cemanis and Sumatras have dark combs by nature.',
  },
  {
    code: 'labouredBreathing',
    label: 'Laboured breathing',
    ...VET_TODAY,
    plainText:
      'An open beak, gasping, or a tail that bobs with each breath. It can also be a sign of bird flu.',
  },
  {
    code: 'bloodInDroppings',
    label: 'Blood in droppings',
    ...VET_TODAY,
    plainText:
      'Blood in her droppings has several causes. Coccidiosis is one of them.',
  },
  {
    code: 'lameness',
    label: 'Lameness',
    ...VET,
    plainText:
      'Limping or favouring a leg can be an early sign of illness. If she cannot stand, or a bone may be broken, she should see a vet the same day.',
  },
  {
    code: 'swollenAbdomen',
    label: 'Swollen abdomen',
    ...VET,
    plainText:
      'Often fluid that has gathered inside, and easily mistaken for a stuck egg. If it affects her breathing, she should see a vet the same day.',
  },
  {
    code: 'straining',
    label: 'Straining, possible stuck egg',
    ...VET_TODAY,
    plainText:
      'She strains without laying and may stand very upright. An egg may be stuck.',
  },
  {
    code: 'prolapse',
    label: 'Tissue showing at the vent',
    ...VET_TODAY,
    plainText: 'Tissue that protrudes from the vent is a prolapse.',
  },
  {
    code: 'wound',
    label: 'Bleeding, deep wound or attack',
    ...VET_TODAY,
    plainText:
      'Bleeding, a deep wound or a predator attack. This includes a head injury or an open break.',
  },
  {
    code: 'maggots',
    label: 'Maggots',
    ...VET_TODAY,
    plainText: 'Maggots on a living bird need a vet’s treatment.',
  },
  {
    code: 'collapse',
    label: 'Collapse, fits or lost balance',
    ...VET_TODAY,
    plainText:
      'Collapse, fits, a twisted neck or lost balance. The last two can be signs of bird flu.',
  },
  {
    code: 'hunched',
    label: 'Hunched and fluffed up',
    ...VET_TODAY,
    plainText:
      'Standing apart, hunched, with her eyes closing. Hens hide early illness, so a hen who looks like this is very unwell.',
  },
  {
    code: 'notEating',
    label: 'Not eating for over a day',
    ...VET_TODAY,
    plainText:
      'She has taken no food for more than 24 hours. The same advice holds if she may have eaten poison.',
  },
  {
    code: 'swollenFace',
    label: 'Swollen head or face',
    ...VET_TODAY,
    plainText: 'Swelling of the head or face can be a sign of bird flu.',
  },
  {
    code: 'sneezing',
    label: 'Sneezing or runny eyes',
    ...VET,
    plainText:
      'Sneezing, rattling, or runny eyes or nostrils suggest an infection of the airways, and can be signs of bird flu. If several birds have it, call a vet the same day.',
  },
  {
    code: 'swollenFoot',
    label: 'Swollen foot pad',
    ...VET,
    plainText:
      'A swollen pad with a scab is bumblefoot. Left alone, it can spread to tendon and bone.',
  },
  {
    code: 'repeatedSoftShells',
    label: 'Repeated soft shells',
    ...VET,
    plainText:
      'Soft or shell-less eggs that keep coming can be down to diet, stress or infection.',
  },
  {
    code: 'paleCombLaying',
    label: 'Pale comb, not moulting',
    ...NO_VET,
    plainText:
      'In a laying hen this may be heat, or anaemia from mites, lice or worms. If it stays pale, show a vet.',
  },
  {
    code: 'wateryDroppings',
    label: 'Watery droppings',
    ...NO_VET,
    plainText:
      'Common in hot weather. Show a vet if they go on or she seems unwell, and the same day if she also has a swollen head, a blue comb or trouble breathing.',
  },
  {
    code: 'mites',
    label: 'Mites, lice or raised leg scales',
    ...NO_VET,
    plainText:
      'Red mites feed at night and can cause anaemia, and leg mites lift the scales. Show a vet if they are heavy or keep coming back.',
  },
  {
    code: 'combScabs',
    label: 'Specks or scabs on the comb',
    ...NO_VET,
    plainText:
      'Usually dried blood from a scratch. Raised spots may be fowlpox, and white flakes need a vet.',
  },
  {
    code: 'paleCombMoulting',
    label: 'Pale comb while moulting',
    ...NO_VET,
    plainText:
      'A paler comb is normal during a moult, and in a young bird before her first egg.',
  },
  {
    code: 'featherLoss',
    label: 'Seasonal feather loss',
    ...NO_VET,
    plainText:
      'Feathers falling from healthy skin, with no parasites or sores, is a moult.',
  },
  {
    code: 'broody',
    label: 'Broody',
    ...NO_VET,
    plainText:
      'She stops laying and sits on the nest, for three to four weeks if left to it.',
  },
  {
    code: 'oddEgg',
    label: 'One soft-shell or double-yolk egg',
    ...NO_VET,
    plainText:
      'A single odd egg is common, above all when a hen is starting to lay.',
  },
];

export function findSymptom(code: string | null): Symptom | undefined {
  return SYMPTOMS.find(symptom => symptom.code === code);
}
