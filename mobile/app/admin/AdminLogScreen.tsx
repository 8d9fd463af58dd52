import type { ReactElement } from 'react';
import { LogEntryCard } from '@/components/admin/LogEntryCard';
import { Notice } from '@/components/common/Notice';
import { logDetails, logSentence } from '@/lib/admin/log-words';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useAdminLog } from '@/store/admin/log';
import { useDepotName } from '@/store/common/pickers';
import { SearchedList, useSearch } from './ListScreen';

export function AdminLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const depotName = useDepotName();
  const search = useSearch();
  const { list, partial } = useAdminLog(search.settled, (entry) =>
    [
      dateTime(entry.created_at),
      logSentence(entry, t),
      ...logDetails(entry, { t, depotName, dateTime }),
    ].join(' '),
  );
  return (
    <SearchedList
      topic="log"
      search={search}
      list={list}
      notice={
        partial && (
          <Notice
            tone="blue"
            message={t('admin.log.searchedBackTo', { time: dateTime(partial.searchedBackTo) })}
            action={{
              label: t('admin.log.searchOlder'),
              busy: list.loadingMore,
              onPress: partial.searchOlder,
            }}
          />
        )
      }
      keyOf={({ id }) => id}
      renderRow={(entry) => <LogEntryCard entry={entry} depotName={depotName} />}
    />
  );
}
