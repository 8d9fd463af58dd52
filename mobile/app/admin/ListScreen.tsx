import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ADMIN_ICONS } from '@/components/admin/icons';
import type { EmptyCardProps } from '@/components/common/EmptyCard';
import { PagedList } from '@/components/common/PagedList';
import { SearchField } from '@/components/common/SearchField';
import { useDebounced } from '@/lib/common/use-debounced';
import { useAdminList } from '@/store/admin/queries';
import type { Source } from '@/store/admin/sources';
import { useOffline } from '@/store/api/connection';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props<Row> {
  topic: 'depots' | 'vehicles' | 'categories' | 'members' | 'invites' | 'log';
  source: Source<Row>;
  renderRow: (row: Row) => ReactElement;
  add?: { label: string; onPress: () => void };
  /** In place of the topic's own words. */
  empty?: EmptyCardProps;
}

/** Every admin list: searched and paged by the server. */
export function ListScreen<Row>({ topic, source, renderRow, add, empty }: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = useAdminList(source, search);
  // Someone may have joined while their code was on screen.
  const showLatest = useEffectEvent(() => source.volatile && list.rows && void list.reload());
  useEffect(() => navigation.addListener('focus', () => showLatest()), [navigation]);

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
      pinned={<SearchField label={t(`admin.${topic}.search`)} value={typed} onChange={setTyped} />}
    >
      <PagedList
        list={list}
        keyOf={source.keyOf}
        renderRow={renderRow}
        empty={search === '' ? nothingYet : noMatches}
        add={add && { ...add, disabled: offline }}
      />
    </ScreenFrame>
  );
}
