import { formatDayAndMonth, formatDayPhrase } from '../domain/dates';
import { compactList } from '../domain/lists';
import type { CombColour, ObservationDetail } from '../domain/records';
import type { HenFacts, Remark } from './facts';
import {
  findLastYearMoultStart,
  isGrowing,
  isMoulting,
  listEarlierReadings,
} from './history';
import { joinClauses, joinSentences, pickVariant } from './phrasing';
import { findWeightClause, remarkOnWeight } from './weightRemarks';

const COMB_ADJECTIVES: Record<CombColour, string> = {
  brightRed: 'bright red',
  pink: 'pink',
  pale: 'pale',
  purpleDark: 'dark',
  scabbed: 'scabbed',
};

const PALE_COMB_IN_MOULT = 'A paler comb is normal while she moults.';

type ObservationRule = (
  facts: HenFacts,
  observation: ObservationDetail,
) => Remark | null;

function isMoultingAt(
  facts: HenFacts,
  observation: ObservationDetail,
): boolean {
  return isMoulting(
    [observation, ...listEarlierReadings(facts, observation)],
    observation.date,
  );
}

function commentOnComb(
  facts: HenFacts,
  observation: ObservationDetail,
): string {
  const { hen } = facts;
  const { date, combColour } = observation;
  if (combColour === 'purpleDark') {
    return 'That is natural in her breed.';
  }
  if (combColour === 'scabbed') {
    return 'That is usually a scratch, though raised spots may be fowlpox and white flakes need a vet.';
  }
  if (combColour === 'brightRed') {
    return isGrowing(hen, date)
      ? 'A pullet’s comb reddens as she comes into lay.'
      : pickVariant(hen.id, date, [
          'That is the colour of a hen in lay.',
          'That is just the colour I like to see.',
          'It is good to know how she looks at her best.',
        ]);
  }
  if (isMoultingAt(facts, observation)) {
    return PALE_COMB_IN_MOULT;
  }
  if (isGrowing(hen, date)) {
    return 'That is normal in a young bird, and it reddens before her first egg.';
  }
  return combColour === 'pale'
    ? 'Outside a moult that may be age, heat, mites or worms. If it stays pale, show a vet.'
    : 'Combs are paler in young, old and moulting hens, so see how it looks next time.';
}

const remarkOnComb: ObservationRule = (facts, observation) => {
  const { hen, today } = facts;
  const { date, combColour } = observation;
  if (combColour === null) {
    return null;
  }
  const previous = listEarlierReadings(facts, observation).find(
    reading => reading.combColour !== null,
  );
  const hasChanged =
    previous !== undefined && previous.combColour !== combColour;
  const comparison = previous?.combColour
    ? hasChanged
      ? `, where last time it was ${COMB_ADJECTIVES[previous.combColour]}`
      : ', as she did last time'
    : '';
  const needsWatching =
    combColour === 'scabbed' ||
    (combColour === 'pale' && !isMoultingAt(facts, observation));
  const day = formatDayPhrase(date, today);
  return {
    statement: `${hen.name} had a ${COMB_ADJECTIVES[combColour]} comb ${day}${comparison}.`,
    comment: commentOnComb(facts, observation),
    isRoutine: !hasChanged && !needsWatching,
    clause: `her comb was ${COMB_ADJECTIVES[combColour]}`,
  };
};

const remarkOnMoultChange: ObservationRule = (facts, observation) => {
  const { hen, today } = facts;
  const { date, moultStage, combColour } = observation;
  const wasMoulting = isMoulting(listEarlierReadings(facts, observation), date);
  if (moultStage === null || wasMoulting === (moultStage !== 'none')) {
    return null;
  }
  const day = formatDayPhrase(date, today);
  if (wasMoulting) {
    return {
      statement: `${hen.name} had finished her moult when you looked ${day}.`,
      comment: 'She has a whole new coat to show for it.',
      clause: 'she had finished her moult',
    };
  }
  const lastYearStart = findLastYearMoultStart(facts, date);
  const seasonComment =
    lastYearStart &&
    `That is about the same time as the year before, on ${formatDayAndMonth(
      lastYearStart,
      lastYearStart,
    )}.`;
  const paleCombComment = combColour === 'pale' && PALE_COMB_IN_MOULT;
  return {
    statement:
      moultStage === 'starting'
        ? `${hen.name} was starting her moult ${day}.`
        : `${hen.name} was well into her moult ${day}.`,
    comment:
      joinSentences([seasonComment, paleCombComment]) ||
      'It often takes three or four months, and most hens stop laying meanwhile.',
    clause: 'she had begun to moult',
  };
};

const remarkOnMoultStage: ObservationRule = (
  { hen, today },
  { date, moultStage, combColour },
) => {
  if (moultStage === null || moultStage === 'none') {
    return null;
  }
  const { state, comments } = {
    starting: {
      state: 'still early in her moult',
      comments: [
        'The head and neck go first, and the tail last.',
        'There is no hurrying it.',
      ],
    },
    heavy: {
      state: 'in heavy moult',
      comments: [
        'She may look threadbare, but over healthy skin it is quite normal.',
        'The feathers go from head to tail, so you can see how far along she is.',
      ],
    },
    regrowing: {
      state: 'growing new feathers',
      comments: [
        'Some hens are done in two months, and others take six.',
        'She will soon look like herself again.',
      ],
    },
  }[moultStage];
  return {
    statement: `${hen.name} was ${state} ${formatDayPhrase(date, today)}.`,
    comment:
      combColour === 'pale'
        ? PALE_COMB_IN_MOULT
        : pickVariant(hen.id, date, comments),
    isRoutine: true,
    clause: `she was ${state}`,
  };
};

const remarkOnCrop: ObservationRule = ({ hen, today }, { date, cropState }) => {
  if (cropState === null) {
    return null;
  }
  const day = formatDayPhrase(date, today);
  return cropState === 'emptyAm'
    ? {
        statement: `${hen.name} had an empty crop first thing ${day}.`,
        comment: 'That is just as it should be before her first feed.',
        isRoutine: true,
      }
    : {
        statement: `${hen.name} had a soft crop ${day}.`,
        comment: 'It fills as she eats, and should be empty again by morning.',
        isRoutine: true,
      };
};

/** In order of precedence, among the notable remarks and then among the routine ones. */
const OBSERVATION_RULES = [
  remarkOnWeight,
  remarkOnMoultChange,
  remarkOnMoultStage,
  remarkOnComb,
  remarkOnCrop,
];

/** An observation with a concern (see `listObservationConcerns`) never reaches this rule. */
export function remarkOnObservation(
  facts: HenFacts,
  observation: ObservationDetail,
): Remark {
  const { hen, today } = facts;
  const remarks = compactList(
    OBSERVATION_RULES.map(applyRule => applyRule(facts, observation)),
  );
  const [lead, ...others] = remarks.filter(remark => !remark.isRoutine);
  if (lead !== undefined) {
    const isWeightChange = findWeightClause(observation) !== null;
    const context = others.at(0) ?? remarkOnMoultStage(facts, observation);
    const aside = isWeightChange && joinClauses([context?.clause]);
    return { ...lead, comment: joinSentences([aside, lead.comment]) };
  }
  const day = formatDayPhrase(observation.date, today);
  return (
    remarks.at(0) ?? {
      statement:
        observation.photoId === null
          ? `${hen.name} had a look-over ${day}.`
          : `${hen.name} had her picture taken ${day}.`,
      comment: 'Knowing how she usually looks is how you will notice a change.',
      isRoutine: true,
    }
  );
}
