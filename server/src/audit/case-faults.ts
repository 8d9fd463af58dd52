import { isDeepStrictEqual } from 'node:util';
import {
  eventsOfType,
  firstBrokenLink,
  firstForgedNoteErasure,
  isErased,
  foldText,
  replay,
  type CaseState,
  type Organisation,
  type Photo,
  type PhotoRecord,
} from '@vehicle-cases/domain';
import { trigramBits } from '../db/trigram-bits';
import type { PhotoStore } from '../photos/store';
import { sha256 } from '../platform/hash';
import type { CaseRecord, StoredPhoto } from './records';

export function caseName({ number, id }: CaseState, { name }: Pick<Organisation, 'name'>): string {
  return `Case #${number} of ${name} (${id})`;
}

/** What is wrong with one case, in sentences that begin with its name. */
export async function caseFaults(name: string, record: CaseRecord, store: PhotoStore): Promise<string[]> {
  return (await recordFaults(record, store)).map((fault) => `${name}: ${fault}.`);
}

/** Broken events are no measure for the row or the photos, so they are all that is said. */
async function recordFaults(record: CaseRecord, store: PhotoStore): Promise<string[]> {
  const { row, events } = record;
  const broken = firstBrokenLink(events, sha256);
  if (broken !== null) return [`event ${broken} has been changed or removed`];
  if (events.length < row.last_seq) return [`its events from ${events.length + 1} onwards are missing`];
  const replayed = replay(events);
  if (!replayed) return ['its events do not begin with a report'];
  return [
    ...rowFaults(row, replayed),
    ...searchFaults(record, replayed),
    ...noteFaults(record),
    ...(await photoFaults(record, store)),
  ];
}

function rowFaults(row: CaseState, replayed: CaseState): string[] {
  const fields = Object.keys(replayed) as (keyof CaseState)[];
  const differing = fields.filter(
    (field) => row[field] !== replayed[field] && !isDeepStrictEqual(row[field], replayed[field]),
  );
  return differing.length > 0 ? [`its events give a different ${differing.join(', ')}`] : [];
}

/** A changed copy would hide the case from search. */
function searchFaults({ searchText }: CaseRecord, { description, reporter_id }: CaseState): string[] {
  const folded = foldText(description);
  const same =
    searchText?.folded === folded &&
    searchText.reporter_id === reporter_id &&
    searchText.trigram_bits === trigramBits(folded);
  return same ? [] : ['its text for search has been changed or removed'];
}

function noteFaults({ notes }: CaseRecord): string[] {
  const forged = firstForgedNoteErasure(notes.map((note) => ({ ...note, erased: note.salt === null })));
  return forged ? [`note ${forged.id} is not as the recorded erasures leave it`] : [];
}

async function photoFaults({ events, photos }: CaseRecord, store: PhotoStore): Promise<string[]> {
  const recorded = eventsOfType(events, 'photo_added').map((event) => ({
    ...event.details.photo,
    created_at: event.created_at,
    erased: isErased(event),
  }));
  const unrecorded = photos.filter((photo) => !recorded.some(({ id }) => id === photo.id));
  const faults = await Promise.all(
    recorded.map((photo) =>
      photoFault(
        photo,
        photos.find(({ id }) => id === photo.id),
        store,
      ),
    ),
  );
  return [
    ...faults.flatMap((fault) => fault ?? []),
    ...unrecorded.map(({ id }) => `photo ${id} has no event`),
  ];
}

async function photoFault(
  recorded: PhotoRecord & Pick<Photo, 'created_at'> & { erased: boolean },
  row: StoredPhoto | undefined,
  store: PhotoStore,
): Promise<string | null> {
  if (!row) return `photo ${recorded.id} is missing from the database`;
  const bytes = await store.get(row.storage_path);
  if (recorded.erased) {
    return bytes && !row.is_due ? `photo ${row.storage_path} was erased, but is in the photo store` : null;
  }
  if (!bytes) return `photo ${row.storage_path} is missing from the photo store`;
  const same =
    sha256(bytes) === recorded.sha256 &&
    (['width', 'height', 'created_at'] as const).every((field) => row[field] === recorded[field]);
  return same ? null : `photo ${row.storage_path} has been changed`;
}
