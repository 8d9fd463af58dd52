import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { StatsQuery } from '@vehicle-cases/domain';
import { sharePdf } from '@/lib/pdf/share-pdf';
import { useStatisticsPage } from '@/lib/pdf/statistics-page';
import { vehicleLabel } from '@/lib/vehicles/name';
import { api } from '../api';
import { serverNow } from '../api/clock';
import { keptCheckpoint } from '../record/checkpoints';
import { useMembership } from '../session';
import { fetchFairness } from './queries';

/** Reads every figure afresh. One that fails stops the export, since a report must not lack a part unnoticed. */
export function useStatisticsPdf(): UseMutationResult<void, Error, StatsQuery> {
  const { org_id, org_name } = useMembership();
  const page = useStatisticsPage();

  async function exportFigures(query: StatsQuery): Promise<void> {
    const { level, id } = query;
    const stats = await api.statistics.figures(query);
    const sameDays = { level, id, from: stats.from, to: stats.to };
    const [previous, fairness, { items: staff }, names] = await Promise.all([
      api.statistics.figures({ level, id, ...stats.previous }),
      fetchFairness(sameDays),
      api.statistics.staff(sameDays),
      namesOf(query),
    ]);
    const html = page({
      query,
      subject: [org_name, ...names],
      stats,
      previous,
      fairness,
      staff,
      exportedAt: serverNow(),
      checkpoint: keptCheckpoint(org_id)?.checkpoint,
    });
    await sharePdf(html, `statistics-${stats.from}-${stats.to}`);
  }

  return useMutation({ mutationFn: exportFigures });
}

async function namesOf({ level, id }: StatsQuery): Promise<string[]> {
  if (!id) return [];
  return [level === 'depot' ? (await api.depots.get(id)).name : vehicleLabel(await api.vehicles.get(id))];
}
