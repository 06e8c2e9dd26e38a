import { countWeeksOfAge } from '../domain/age';
import {
  countDaysBetween,
  formatDayAndMonth,
  formatDayPhrase,
  formatMonthName,
  getYear,
  getYearMonth,
  shiftDate,
  type LocalDate,
} from '../domain/dates';
import type { EggDay } from '../domain/eggStatistics';
import { formatCount, formatNumber, sumValues } from '../domain/numbers';
import type { EggRecord } from '../domain/records';
import { EGG_HISTORY_DAYS, type GuideFacts, type Remark } from './facts';
import { isGrowing, isMoulting, wasBroodySince } from './history';
import { PAUSE_DAYS } from './layingPause';
import { pickVariant } from './phrasing';

const SOFT_SHELL_WINDOW_DAYS = 14;
const REPEATED_SOFT_SHELL_COUNT = 3;
const EARLY_MILESTONES = [10, 25, 50];
const MILESTONE_INTERVAL = 100;

type EggRule = (facts: GuideFacts, record: EggRecord) => Remark | null;

function sumSince(
  { eggs }: GuideFacts,
  start: LocalDate,
  field: Exclude<keyof EggDay, 'date'> = 'count',
): number {
  return sumValues(
    eggs.recentDays.filter(day => day.date >= start).map(day => day[field]),
  );
}

function countConsecutiveDays({ eggs }: GuideFacts, end: LocalDate): number {
  const dates = new Set(eggs.recentDays.map(day => day.date));
  let dayCount = 0;
  while (dates.has(shiftDate(end, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}

function describeFlags(
  { hen }: GuideFacts,
  { date, softShell, doubleYolk, abnormal }: EggRecord,
): { adjective: string; comment: string } | null {
  if (softShell) {
    return {
      adjective: 'soft-shelled',
      comment: pickVariant(hen.id, date, [
        'A soft shell now and then is common in new and old layers. We will see whether it repeats.',
        'An occasional soft shell is no cause for worry. See that she has enough calcium.',
      ]),
    };
  }
  if (abnormal) {
    return {
      adjective: 'odd-looking',
      comment: pickVariant(hen.id, date, [
        'One odd egg tells us little. The next few will tell us more.',
        'With the odd egg written down, you will notice if it becomes a habit.',
      ]),
    };
  }
  return doubleYolk
    ? {
        adjective: 'double-yolked',
        comment: isGrowing(hen, date)
          ? 'Double yolks come most often from young hens like her.'
          : 'Two yolks make a large egg, and one now and then is nothing to worry about.',
      }
    : null;
}

const remarkOnRepeatedSoftShells: EggRule = (facts, record) => {
  const softShellCount = sumSince(
    facts,
    shiftDate(record.date, 1 - SOFT_SHELL_WINDOW_DAYS),
    'softShellCount',
  );
  if (!record.softShell || softShellCount < REPEATED_SOFT_SHELL_COUNT) {
    return null;
  }
  const day = formatDayPhrase(record.date, facts.today);
  return {
    statement: `${facts.hen.name} laid a soft shell ${day}, which makes ${softShellCount} in a fortnight.`,
    comment:
      'Diet, stress or infection can be behind that, so it is worth showing a vet.',
    suggestedSymptomCode: 'repeatedSoftShells',
  };
};

const remarkOnFirstEgg: EggRule = (facts, record) => {
  const { hen, today, eggs } = facts;
  if (eggs.lifetimeCount !== record.count) {
    return null;
  }
  const day = formatDayPhrase(record.date, today);
  const subject = record.count === 1 ? 'egg' : `${record.count} eggs`;
  const comment =
    hen.hatchDate !== null && isGrowing(hen, record.date)
      ? `She was ${formatCount(
          countWeeksOfAge(hen.hatchDate, record.date),
          'week',
        )} old, and that is a day worth keeping.`
      : 'Every one from here will add to her story.';
  return {
    statement: `${hen.name} laid her first recorded ${subject} ${day}.`,
    comment: describeFlags(facts, record)?.comment ?? comment,
  };
};

const remarkOnMilestone: EggRule = (facts, record) => {
  const { hen, today, eggs } = facts;
  const { lifetimeCount, firstDate } = eggs;
  const milestone = [
    ...EARLY_MILESTONES,
    lifetimeCount - (lifetimeCount % MILESTONE_INTERVAL),
  ].find(
    count => count <= lifetimeCount && count > lifetimeCount - record.count,
  );
  if (milestone === undefined || firstDate === null) {
    return null;
  }
  const day = formatDayPhrase(record.date, today);
  return {
    statement: `${hen.name} laid her ${formatNumber(
      milestone,
    )}th recorded egg ${day}.`,
    comment:
      describeFlags(facts, record)?.comment ??
      pickVariant(hen.id, record.date, [
        `You wrote down the first ${formatDayPhrase(firstDate, today)}.`,
        'That is a good many breakfasts from one hen.',
        'They do add up, one at a time.',
      ]),
  };
};

const remarkOnResumedLaying: EggRule = (facts, record) => {
  const { hen, today, eggs, observations } = facts;
  const { previousDate } = eggs;
  if (
    previousDate === null ||
    countDaysBetween(previousDate, record.date) <= PAUSE_DAYS ||
    sumSince(facts, record.date) !== record.count
  ) {
    return null;
  }
  const hasMoulted = observations.some(
    ({ date }) => date >= previousDate && isMoulting(observations, date),
  );
  const wasBroody = wasBroodySince(facts, previousDate);
  const comment =
    (hasMoulted && 'She is finding her stride again after the moult.') ||
    (wasBroody && 'It looks as though her broody spell is behind her.') ||
    'Whether she rested or only the journal did, it is good to see.';
  const day = formatDayPhrase(record.date, today);
  const since = formatDayAndMonth(previousDate, today);
  return {
    statement: `${hen.name} laid ${day}, for the first time on record since ${since}.`,
    comment: describeFlags(facts, record)?.comment ?? comment,
  };
};

const remarkOnFlaggedEgg: EggRule = (facts, record) => {
  const flags = describeFlags(facts, record);
  if (flags === null) {
    return null;
  }
  const day = formatDayPhrase(record.date, facts.today);
  const quantity = record.count === 1 ? 'one' : record.count;
  const noun = record.count === 1 ? 'egg' : 'eggs';
  return {
    statement: `${facts.hen.name} laid ${quantity} ${flags.adjective} ${noun} ${day}.`,
    comment: flags.comment,
  };
};

const remarkOnSeveralEggs: EggRule = (facts, { date }) => {
  const { hen, today } = facts;
  const dayTotal = sumSince(facts, date);
  if (dayTotal < 2) {
    return null;
  }
  const day = formatDayPhrase(date, today);
  return {
    statement: `${hen.name} had ${dayTotal} eggs written down ${day}.`,
    comment: pickVariant(hen.id, date, [
      'One a day is the usual limit, so one may have been waiting from the day before.',
      'An egg takes about 25 hours to form, so another hen may have shared the nest.',
    ]),
  };
};

function remarkOnPlainEgg(facts: GuideFacts, { date }: EggRecord): Remark {
  const { hen, today, eggs } = facts;
  const day = formatDayPhrase(date, today);
  const weekCount = sumSince(facts, shiftDate(date, -6));
  const fortnightCount = sumSince(facts, shiftDate(date, -13));
  const monthCount = sumSince(facts, `${getYearMonth(date)}-01`);
  const runLength = countConsecutiveDays(facts, date);
  const month = formatMonthName(date);
  const isThisYear = getYear(date) === getYear(today);
  const hasEarlierYear = eggs.lifetimeCount > eggs.thisYearCount;
  const hadOneDayOff = eggs.previousDate === shiftDate(date, -2);
  return {
    statement: pickVariant(hen.id, date, [
      `${hen.name} laid ${day}.`,
      `${hen.name} left you an egg ${day}.`,
      `${hen.name} laid again ${day}.`,
      `${hen.name} had an egg for you ${day}.`,
      `${hen.name} added one to the basket ${day}.`,
      `${hen.name} gave you another egg ${day}.`,
      `${hen.name} laid an egg ${day}.`,
    ]),
    comment: pickVariant(hen.id, date, [
      weekCount > 1 && `That makes ${weekCount} in seven days.`,
      'She keeps her own time, and we only keep the count.',
      monthCount === 1
        ? `It is her first of ${month}.`
        : `That brings her ${month} to ${monthCount} eggs.`,
      hadOneDayOff
        ? 'An egg takes about 25 hours to form, so a day off in between is only natural.'
        : 'A small thing to write down, and a pleasure to look back on.',
      runLength >= 3 &&
        runLength < EGG_HISTORY_DAYS &&
        `That is ${runLength} days in a row.`,
      `Her journal now holds ${formatCount(eggs.lifetimeCount, 'egg')}.`,
      weekCount >= 5
        ? 'She is in a good, steady rhythm.'
        : 'She is going at her own pace.',
      fortnightCount > weekCount &&
        `That is ${fortnightCount} in a fortnight, by your count.`,
      'Next time you are at the nest, spare a glance for her comb.',
      isThisYear &&
        hasEarlierYear &&
        `She is up to ${formatCount(eggs.thisYearCount, 'egg')} this year.`,
      'It is the ordinary days that show you her pattern.',
      runLength >= 5 && 'A day off soon would be quite natural.',
      'I never tire of finding one.',
    ]),
  };
}

/** In order of precedence. */
const EGG_RULES = [
  remarkOnRepeatedSoftShells,
  remarkOnFirstEgg,
  remarkOnMilestone,
  remarkOnResumedLaying,
  remarkOnFlaggedEgg,
  remarkOnSeveralEggs,
];

/** @param record Her latest egg record. */
export function remarkOnEgg(facts: GuideFacts, record: EggRecord): Remark {
  for (const applyRule of EGG_RULES) {
    const remark = applyRule(facts, record);
    if (remark !== null) {
      return remark;
    }
  }
  return remarkOnPlainEgg(facts, record);
}
