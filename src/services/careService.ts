import { careSchema, type CareInput } from '../domain/care';
import { writeEntry, type SaveEntryRequest } from './entryWriter';
import { runWrite, type ServiceContext } from './serviceContext';

/** Resolves to the entry's id. */
export function saveCareEntry(
  context: ServiceContext,
  request: SaveEntryRequest<CareInput>,
): Promise<string> {
  return runWrite(context, scope =>
    writeEntry(scope, 'careEntry', request, () =>
      careSchema.parse(request.input),
    ),
  );
}
