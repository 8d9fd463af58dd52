import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, type EmptyCardProps } from '@/components/common/EmptyCard';
import { useAdminRow } from '@/store/admin/queries';
import type { Source } from '@/store/admin/sources';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props<Row> {
  title: string;
  source: Source<Row>;
  rowKey: string;
  missing?: EmptyCardProps;
  /** The whole screen, once there is a row. */
  children: (row: Row) => ReactElement;
}

export function OpenedRow<Row>({ title, source, rowKey, missing, children }: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const query = useAdminRow(source, rowKey);
  if (query.data) return children(query.data);
  const gone = missing ?? { icon: 'magnify', title: t('admin.missing.title'), hint: t('admin.missing.hint') };
  return (
    <ScreenFrame title={title}>
      <Loaded query={query} skeletonRows={2}>
        {() => <EmptyCard {...gone} />}
      </Loaded>
    </ScreenFrame>
  );
}
