import type { ReactElement } from 'react';
import { LogEntryCard } from '@/components/admin/LogEntryCard';
import { ADMIN_LOG } from '@/store/admin/sources';
import { useDepotName } from '@/store/common/pickers';
import { ListScreen } from './ListScreen';

export function AdminLogScreen(): ReactElement {
  const depotName = useDepotName();
  return (
    <ListScreen
      topic="log"
      source={ADMIN_LOG}
      renderRow={(entry) => <LogEntryCard entry={entry} depotName={depotName} />}
    />
  );
}
