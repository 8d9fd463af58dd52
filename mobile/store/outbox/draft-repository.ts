import { draftSchema, type Draft } from '../../lib/report/draft';
import { readJson, writeJson, type KeyValueStorage } from '../../lib/storage/key-value';

/**
 * One member's drafts in storage. Each has a key of its own and is read afresh before every change, so two
 * browser tabs never write over each other's. One that this version cannot read is left as it is.
 */
export class DraftRepository {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, memberId: string) {
    this.storage = storage;
    this.prefix = `draft.${memberId}.`;
  }

  /** Oldest first. */
  all(): Draft[] {
    return this.storage
      .keys()
      .filter((key) => key.startsWith(this.prefix))
      .flatMap((key) => this.find(key.slice(this.prefix.length)) ?? [])
      .sort((a, b) => Date.parse(a.payload.reported_at) - Date.parse(b.payload.reported_at));
  }

  find(id: string): Draft | null {
    return draftSchema.safeParse(readJson(this.storage, this.prefix + id)).data ?? null;
  }

  /** A draft is removed when its case is confirmed and no photo is left. */
  put(draft: Draft): void {
    if (draft.filed && draft.photos.length === 0) this.remove(draft.client_id);
    else writeJson(this.storage, this.prefix + draft.client_id, draft);
  }

  change(id: string, changes: (draft: Draft) => Partial<Draft>): void {
    const draft = this.find(id);
    if (draft) this.put({ ...draft, ...changes(draft) });
  }

  remove(id: string): void {
    this.storage.removeItem(this.prefix + id);
  }
}
