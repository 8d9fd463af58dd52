import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, type ReactElement } from 'react';
import { EmptyCard, type EmptyCardProps } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { useAdminRow } from '@/store/admin/queries';
import type { Source } from '@/store/admin/sources';
import { Loaded, OutdatedNotice } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props<Row> {
  title: string;
  source: Source<Row>;
  rowKey: string;
  missing?: EmptyCardProps;
  /** The whole screen, once there is a row. */
  children: (row: Row) => ReactElement;
}

const OpenedQuery = createContext<UseQueryResult | null>(null);

/** For the screen inside an `OpenedRow`: says so when the row could not be read afresh. */
export function OutdatedRowNotice(): ReactElement | null {
  const query = use(OpenedQuery);
  return query && <OutdatedNotice query={query} />;
}

export function OpenedRow<Row>({ title, source, rowKey, missing, children }: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const query = useAdminRow(source, rowKey);
  if (query.data) return <OpenedQuery value={query}>{children(query.data)}</OpenedQuery>;
  const gone = missing ?? { icon: 'magnify', title: t('admin.missing.title'), hint: t('admin.missing.hint') };
  return (
    <ScreenFrame title={title}>
      <Loaded query={query} skeletonRows={2}>
        {() => <EmptyCard {...gone} />}
      </Loaded>
    </ScreenFrame>
  );
}
