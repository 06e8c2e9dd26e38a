import { formatDayPhrase } from '../domain/dates';
import type { HealthEntry } from '../domain/records';
import type { HenFacts, Remark } from './facts';
import { pickVariant } from './phrasing';
import { getSymptomPhrase } from './symptomPhrases';

/** Comments on the symptoms that raise no vet flag, keyed by symptom code. */
const SYMPTOM_COMMENTS: Partial<Record<string, string>> = {
  paleCombLaying:
    'Heat, mites, lice or worms can do that. If it stays pale, show a vet.',
  wateryDroppings:
    'They are common in hot weather. If they go on or she seems unwell, show a vet.',
  mites: 'If they are heavy or keep coming back, show a vet.',
  combScabs:
    'They are usually dried blood from a scratch. White flakes would need a vet.',
  paleCombMoulting: 'That is normal while she moults.',
  featherLoss: 'If the skin beneath is healthy, it is only her moult.',
  broody: 'Left to it, she will sit for three to four weeks and lay nothing.',
  oddEgg: 'One on its own is common. We will see whether it repeats.',
};

const EXPLAINS_LAYING_PAUSE = ['broody', 'featherLoss', 'paleCombMoulting'];

/** Open entries with a vet flag are concerns and never reach this rule. */
export function remarkOnHealthEntry(
  { hen, today }: HenFacts,
  { date, symptomCode, resolvedAt }: HealthEntry,
): Remark {
  const day = formatDayPhrase(date, today);
  const subject =
    symptomCode === null
      ? 'health note'
      : `note about the ${getSymptomPhrase(symptomCode)}`;
  if (resolvedAt !== null) {
    const resolutionDay = formatDayPhrase(resolvedAt, today);
    return {
      statement: `${hen.name}’s ${subject} was marked resolved ${resolutionDay}.`,
      comment: pickVariant(hen.id, resolvedAt, [
        'I am glad to hear it.',
        'It stays in her journal, should you ever need to look back.',
        'That is good to see, and you can reopen it if need be.',
      ]),
    };
  }
  return {
    statement:
      symptomCode === 'broody'
        ? `${hen.name} was noted as broody ${day}.`
        : `${hen.name} has an open ${subject}, written ${day}.`,
    comment:
      SYMPTOM_COMMENTS[symptomCode ?? ''] ??
      'Hens hide early illness, so keep an eye on her, and ask a vet if she is not herself.',
    isRoutine: EXPLAINS_LAYING_PAUSE.includes(symptomCode ?? ''),
  };
}
