import type { Draft, PhotoFile, PhotoProblem } from '../../lib/report/draft';
import type { DraftRepository } from './draft-repository';
import type { OutboxPorts } from './ports';
import { isFinalRefusal } from './retry';

interface UploaderPorts extends Pick<OutboxPorts, 'api' | 'files' | 'onFiled' | 'onPhotoAdded'> {
  repository: DraftRepository;
  isStopped(): boolean;
  onProgress(): void;
}

/** Takes the parts of a draft to the server and notes each answer. It throws when another try could succeed. */
export class DraftUploader {
  private readonly ports: UploaderPorts;

  constructor(ports: UploaderPorts) {
    this.ports = ports;
  }

  /** The case's id, or null when the report is refused. */
  async fileReport({ client_id, payload, filed }: Draft): Promise<string | null> {
    if (filed) return filed.id;
    const { api, repository, isStopped, onFiled, onProgress } = this.ports;
    try {
      const made = await api.cases.report({ client_id, ...payload });
      const { id, number } = made;
      repository.change(client_id, () => ({ filed: { id, number }, attempts: 0, last_error: null }));
      if (!isStopped()) onFiled(made);
      onProgress();
      return id;
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      const last_error = Object.values(error.fields).join(' ') || error.message;
      repository.change(client_id, () => ({ refused: true, last_error }));
      return null;
    }
  }

  async sendPhotos({ client_id, photos }: Draft, caseId: string): Promise<void> {
    const { files, repository, isStopped, onProgress } = this.ports;
    for (const photo of photos.filter(({ problem }) => problem === null)) {
      const file = await files.read(photo.file);
      if (isStopped()) return;
      const problem = file ? await this.upload(caseId, photo, file) : ({ kind: 'missing' } as const);
      if (problem) {
        repository.change(client_id, (draft) => ({
          photos: draft.photos.map((each) => (each.id === photo.id ? { ...each, problem } : each)),
        }));
      } else {
        await this.forgetPhoto(client_id, photo);
      }
      onProgress();
    }
  }

  // The record goes before the file, so that a crash between them cannot look like a missing photo.
  forgetPhoto(id: string, photo: PhotoFile): Promise<void> {
    this.ports.repository.change(id, ({ photos }) => ({
      photos: photos.filter((each) => each.id !== photo.id),
      attempts: 0,
      last_error: null,
    }));
    return this.removeFile(photo);
  }

  // A file that cannot be removed only takes up space.
  removeFile({ file }: PhotoFile): Promise<void> {
    return this.ports.files.remove(file).catch(() => undefined);
  }

  private async upload(caseId: string, photo: PhotoFile, file: Blob): Promise<PhotoProblem | null> {
    const { api, isStopped, onPhotoAdded } = this.ports;
    try {
      await api.photos.upload(caseId, photo.id, file);
    } catch (error) {
      if (isFinalRefusal(error)) return { kind: 'refused', message: error.message };
      throw error;
    }
    if (!isStopped()) onPhotoAdded(caseId);
    return null;
  }
}
