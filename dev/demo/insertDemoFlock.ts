import {
  createRecordId,
  withCommonColumns,
} from '../../src/database/recordStore';
import type { Database } from '../../src/database/schema';
import { shiftDate, toLocalDate, type LocalDate } from '../../src/domain/dates';
import { splitIntoChunks } from '../../src/domain/lists';
import type {
  ChoreKind,
  CombColour,
  CoopLog,
  Hen,
  Photo,
  RecordType,
} from '../../src/domain/records';
import { createDraftPhoto } from '../../src/services/photoService';
import type { ServiceContext } from '../../src/services/serviceContext';
import { generateHenRecords, type HenRecords } from './generateHenRecords';
import { DEMO_PROFILES, type DemoProfile } from './henProfiles';
import { createRandom } from './random';

const INSERT_BATCH_SIZE = 1000;
const OBSERVATIONS_PER_PHOTO = 6;

const CHORE_HABITS: Array<{
  kind: ChoreKind;
  intervalDays: number;
  lastDaysAgo: number;
  note: string;
}> = [
  {
    kind: 'runClean',
    intervalDays: 7,
    lastDaysAgo: 3,
    note: 'Raked and limed',
  },
  { kind: 'bedding', intervalDays: 14, lastDaysAgo: 9, note: 'Fresh hemp' },
  {
    kind: 'predatorCheck',
    intervalDays: 2,
    lastDaysAgo: 2,
    note: 'Latch tightened',
  },
];

export interface DemoFlockOptions {
  profiles?: DemoProfile[];
  yearCount?: number;
  seed?: number;
  /** Returns the URI of a temporary image. If given, every sixth observation has a photo. */
  createCombImage?(hen: Hen, combColour: CombColour): string;
}

async function insertBatches(
  transaction: Database,
  type: RecordType,
  records: Array<{ id: string }>,
  now: Date,
): Promise<void> {
  for (const batch of splitIntoChunks(records, INSERT_BATCH_SIZE)) {
    const rows = batch.map(record => ({
      ...record,
      updatedAt: now.getTime(),
      dirty: true,
    }));
    await withCommonColumns(transaction)
      .insertInto(type)
      .values(rows)
      .execute();
  }
}

function generateCoopLogs(today: LocalDate, dayCount: number): CoopLog[] {
  return CHORE_HABITS.flatMap(({ kind, intervalDays, lastDaysAgo, note }) =>
    Array.from({ length: Math.floor(dayCount / intervalDays) }, (_, index) => ({
      id: createRecordId(),
      kind,
      date: shiftDate(today, -lastDaysAgo - index * intervalDays),
      note: index % 5 === 0 ? note : null,
    })),
  );
}

async function createCombPhotos(
  context: ServiceContext,
  flock: HenRecords[],
  createCombImage: NonNullable<DemoFlockOptions['createCombImage']>,
): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const { hen, observations } of flock) {
    for (const { id, at, combColour } of observations.filter(
      (_, index) => index % OBSERVATIONS_PER_PHOTO === 0,
    )) {
      const draft = await createDraftPhoto(
        context,
        createCombImage(hen, combColour ?? 'brightRed'),
      );
      photos.push({
        ...draft,
        takenAt: at,
        ownerType: 'observation',
        ownerId: id,
      });
    }
  }
  return photos;
}

/** Inserts a flock whose history ends today. Resolves to its hens. */
export async function insertDemoFlock(
  context: ServiceContext,
  {
    profiles = DEMO_PROFILES,
    yearCount = 3,
    seed = 20240402,
    createCombImage,
  }: DemoFlockOptions = {},
): Promise<Hen[]> {
  const random = createRandom(seed);
  const now = context.clock.now();
  const today = toLocalDate(now);
  const dayCount = yearCount * 365;
  const range = { start: shiftDate(today, -dayCount), end: today };
  const flock = profiles.map((profile, index) =>
    generateHenRecords(
      profile,
      range,
      new Date(now.getTime() - profiles.length + index),
      random,
    ),
  );
  const hens = flock.map(records => records.hen);
  const photos = createCombImage
    ? await createCombPhotos(context, flock, createCombImage)
    : [];

  await context.database.transaction().execute(async transaction => {
    await insertBatches(transaction, 'hen', hens, now);
    await insertBatches(
      transaction,
      'eggRecord',
      flock.flatMap(records => records.eggRecords),
      now,
    );
    await insertBatches(
      transaction,
      'observation',
      flock.flatMap(records => records.observations),
      now,
    );
    await insertBatches(
      transaction,
      'healthEntry',
      flock.flatMap(records => records.healthEntries),
      now,
    );
    await insertBatches(
      transaction,
      'careEntry',
      flock.flatMap(records => records.careEntries),
      now,
    );
    await insertBatches(
      transaction,
      'coopLog',
      generateCoopLogs(today, dayCount),
      now,
    );
    await insertBatches(transaction, 'photo', photos, now);
  });
  return hens;
}
