import { useNavigation } from '@react-navigation/native';
import { trimToVisible } from '@vehicle-cases/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ADMIN_ICONS } from '@/components/admin/icons';
import type { EmptyCardProps } from '@/components/common/EmptyCard';
import { PagedList } from '@/components/common/PagedList';
import { SearchField } from '@/components/common/SearchField';
import { useDebounced } from '@/lib/common/use-debounced';
import type { Paged } from '@/lib/common/paged';
import { useTranslation } from '@/lib/i18n';
import { useAdminList } from '@/store/admin/queries';
import type { Source } from '@/store/admin/sources';
import { useOffline } from '@/store/api/connection';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props<Row> {
  topic: 'depots' | 'vehicles' | 'categories' | 'members' | 'invites' | 'apiKeys' | 'log';
  renderRow: (row: Row) => ReactElement;
  add?: { label: string; onPress: () => void };
  /** In place of the topic's own words. */
  empty?: EmptyCardProps;
  /** Buttons for the whole list. */
  tools?: ReactElement;
  /** Stays under the search field. */
  notice?: ReactElement;
}

interface Search {
  typed: string;
  setTyped: (typed: string) => void;
  /** What was typed, once the typing has paused. */
  settled: string;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, settled: useDebounced(trimToVisible(typed)) };
}

/** An admin list that the server searches and pages. */
export function ListScreen<Row>({ source, ...props }: Props<Row> & { source: Source<Row> }): ReactElement {
  const navigation = useNavigation();
  const search = useSearch();
  const list = useAdminList(source, search.settled);
  // Someone may have joined, or another admin may have made a change, while the list was covered.
  const catchUp = useEffectEvent(() => list.rows && void list.reload());
  useEffect(() => navigation.addListener('focus', () => catchUp()), [navigation]);
  return <SearchedList {...props} search={search} list={list} keyOf={source.keyOf} />;
}

export function SearchedList<Row>(
  props: Props<Row> & { search: Search; list: Paged<Row>; keyOf: (row: Row) => string },
): ReactElement {
  const { topic, search, list, keyOf, renderRow, add, empty, tools, notice } = props;
  const { t } = useTranslation();
  const offline = useOffline();
  const nothingYet = empty ?? {
    icon: ADMIN_ICONS[topic],
    title: t(`admin.${topic}.emptyTitle`),
    hint: t(`admin.${topic}.emptyHint`),
  };
  const noMatches = {
    icon: 'magnify',
    title: t('common.noMatches'),
    hint: t('common.noMatchesHint'),
  } as const;
  return (
    <ScreenFrame
      title={t(`admin.${topic}.title`)}
      subtitle={t(`admin.${topic}.about`)}
      scroll={false}
      pinned={
        <>
          <SearchField label={t(`admin.${topic}.search`)} value={search.typed} onChange={search.setTyped} />
          {tools}
          {notice}
        </>
      }
    >
      <PagedList
        list={list}
        keyOf={keyOf}
        renderRow={renderRow}
        empty={search.settled === '' ? nothingYet : noMatches}
        add={add && { ...add, disabled: offline }}
      />
    </ScreenFrame>
  );
}
