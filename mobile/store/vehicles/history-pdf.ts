import { useMutation } from '@tanstack/react-query';
import type { HistoryQuery, Vehicle, VehicleHistory } from '@vehicle-cases/domain';
import { useEffect, useRef, useState } from 'react';
import { currentLanguage } from '@/lib/i18n';
import { sharePdf } from '@/lib/pdf/share-pdf';
import { vehiclePage } from '@/lib/pdf/vehicle-page';
import { api } from '../api';
import { withinRateLimit } from '../bulk/rate-limit';
import { printedPhoto } from '../cases/pdf';

/** The whole page is held in memory while it is printed. */
export const HISTORY_LIMITS = { cases: 1000, photos: 200 };
type Counted = keyof typeof HISTORY_LIMITS;

export interface HistoryRequest {
  period: HistoryQuery;
  includes: ('photos' | 'notes')[];
}

interface Progress {
  counted: Counted;
  done: number;
  total: number;
}

interface Run {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

type TooMany = Omit<Progress, 'done'>;

interface HistoryPdf {
  start(request: HistoryRequest): void;
  busy: boolean;
  progress: Progress | null;
  tooMany: TooMany | undefined;
  error: Error | null;
}

/** Unmounting stops the export. */
export function useHistoryPdf(vehicle: Vehicle, onExported: () => void): HistoryPdf {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);
  const { mutate, isPending, data, error } = useMutation({
    mutationFn(request: HistoryRequest) {
      running.current = new AbortController();
      setProgress(null);
      return exportHistory(vehicle, request, { signal: running.current.signal, onProgress: setProgress });
    },
  });
  useEffect(() => () => running.current?.abort(), []);

  return {
    start: (request) => mutate(request, { onSuccess: (tooMany) => tooMany ?? onExported() }),
    busy: isPending,
    progress,
    tooMany: data,
    error,
  };
}

async function exportHistory(
  vehicle: Vehicle,
  { period, includes }: HistoryRequest,
  { signal, onProgress }: Run,
): Promise<TooMany | undefined> {
  async function fetched<Answer>(call: () => Promise<Answer>): Promise<Answer> {
    const answer = await withinRateLimit(call);
    if (signal.aborted) throw new Error('The export was stopped');
    return answer;
  }

  let history = await fetched(() => api.vehicleHistory(vehicle.id, period));
  const totals = { cases: history.case_count, photos: includes.includes('photos') ? history.photo_count : 0 };
  const counted = (['cases', 'photos'] as const).find((name) => totals[name] > HISTORY_LIMITS[name]);
  if (counted) return { counted, total: totals[counted] };
  for (let after = history.next; after !== null; after = history.next) {
    onProgress({ counted: 'cases', done: history.cases.length, total: history.case_count });
    const query = { ...period, after };
    history = joined(history, await fetched(() => api.vehicleHistory(vehicle.id, query)));
  }
  if (!includes.includes('notes')) for (const item of history.cases) item.notes = [];

  const photos = includes.includes('photos')
    ? new Map(history.cases.map(({ id }) => [id, [] as string[]]))
    : null;
  const wanted = photos ? history.cases.flatMap((item) => item.photos) : [];
  for (const [done, photo] of wanted.entries()) {
    onProgress({ counted: 'photos', done, total: wanted.length });
    photos?.get(photo.case_id)?.push(await fetched(() => printedPhoto(photo)));
  }
  const name = vehicle.registration.replace(/[\s/\\:*?"<>|#%.]+/g, '-');
  await sharePdf(vehiclePage({ vehicle, period, history, photos }, currentLanguage()), `history-${name}`);
  return undefined;
}

/** The checkpoint is the last page's, which covers the most. */
function joined(earlier: VehicleHistory, page: VehicleHistory): VehicleHistory {
  const utc_offsets = { ...earlier.utc_offsets, ...page.utc_offsets };
  return { ...page, utc_offsets, cases: [...earlier.cases, ...page.cases] };
}
