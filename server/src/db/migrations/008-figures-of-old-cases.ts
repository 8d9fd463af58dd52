const MS_SINCE_REPORT = (time: string): string =>
  `round(date_part('epoch', ${time} - c.created_at) * 1000)::bigint`;
const STAGE_MS = (status: string): string => `coalesce(sum(spent_ms) filter (where status = '${status}'), 0)`;
const RANK = (severity: string): string =>
  `array_position(array['critical', 'high', 'medium', 'low'], ${severity})`;

/** Part of migration 8: the domain's `CaseFigures` for a case called `c`, as replaying its events gives them. */
export const FIGURES_OF_OLD_CASES = `
  (status_history, queue_ms, not_started_ms, work_ms, waiting_ms, taken_by, closed_by) = (
    select
      jsonb_agg(jsonb_build_array(status, began_ms) order by seq),
      ${['new', 'assigned', 'in_progress', 'waiting'].map(STAGE_MS).join(', ')},
      (select actor_id from case_events
        where case_id = c.id and type = 'assigned' and from_value is null and to_value = actor_id::text limit 1),
      case when c.closed_at is not null then (array_agg(actor_id order by seq desc))[1] end
    from (
      select *, greatest(least(lead(began_ms) over (order by seq), allowed_ms) - began_ms, 0) as spent_ms
      from (
        select seq, actor_id, to_value as status,
          max(${MS_SINCE_REPORT('created_at')}) over (order by seq) as began_ms,
          coalesce(${MS_SINCE_REPORT('c.due_at')}, 0) as allowed_ms
        from case_events where case_id = c.id and type in ('created', 'status_changed', 'reopened')
      ) statuses
    ) spans
  ),
  (raised_flags, last_flagged_at) = (
    select
      coalesce(jsonb_agg(jsonb_build_object('flag', flag, 'member_id', actor_id,
        'raised_at', to_char(created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) order by seq, place), '[]'),
      max(created_at)
    from (
      select distinct on (flag, actor_id) flag, actor_id, created_at, seq, place
      from case_events e
      left join lateral (
        select (details ->> 'to_due_at')::timestamptz as due_at from case_events
        where case_id = c.id and seq < e.seq and type = 'severity_set' order by seq desc limit 1
      ) rating on true
      cross join lateral (values
        (1, 'out_of_turn', (details ->> 'passed_over')::integer > 0),
        (2, 'downgraded', type = 'severity_set' and ${RANK('to_value')} > ${RANK('from_value')}),
        (3, 'rejected_overdue', to_value = 'rejected' and created_at > rating.due_at),
        (4, 'resolved_unrated', to_value = 'resolved' and rating.due_at is null),
        (5, 'reopened', type = 'reopened'),
        (6, 'self_handled', to_value in ('resolved', 'rejected') and actor_id = c.reporter_id)
      ) flags (place, flag, is_raised)
      where c.lasting_flags <> '{}' and case_id = c.id and is_raised
      order by flag, actor_id, seq
    ) raised
  )`;
