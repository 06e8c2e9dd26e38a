import { formatDayPhrase } from '../domain/dates';
import type { CareEntry, CareType } from '../domain/records';
import type { HenFacts, Remark } from './facts';
import { pickVariant } from './phrasing';

// The two lists of a type differ in length, so that their rotations give every pairing.
const CARE_TEMPLATES: Record<
  CareType,
  { actions: string[]; comments: string[] }
> = {
  feed: {
    actions: ['had her feed', 'was fed', 'had her meal', 'had her rations'],
    comments: [
      'Her crop should be full by evening and empty by morning.',
      'Feeding time is a good moment to watch how she stands and walks.',
      'Knowing her usual appetite makes a change easier to spot.',
      'I am fond of these plain routines.',
      'While she eats, you can get a good look at her comb.',
      'Should her shells ever change, you will know what she was eating.',
      'That is one less thing for you to remember.',
    ],
  },
  treat: {
    actions: ['had a treat', 'was given a treat', 'had something special'],
    comments: [
      'I expect it did not last long.',
      'It is a fine excuse for a close look at her.',
      'In time, these notes will show you her favourites.',
      'I dare say she thinks well of you.',
      'While she is near, notice her eyes and her comb.',
    ],
  },
  dustBath: {
    actions: ['had a dust bath', 'took a dust bath', 'had a roll in the dust'],
    comments: [
      'There are few more contented sights.',
      'When you next hold her, part the feathers and look for mites or lice.',
      'I hope you had a minute to watch.',
      'It is good to see her about her usual business.',
    ],
  },
};

export function remarkOnCare(
  { hen, today }: HenFacts,
  { type, date }: CareEntry,
): Remark {
  const { actions, comments } = CARE_TEMPLATES[type];
  const action = pickVariant(hen.id, date, actions);
  return {
    statement: `${hen.name} ${action} ${formatDayPhrase(date, today)}.`,
    comment: pickVariant(hen.id, date, comments),
    isRoutine: true,
  };
}
