import { StackActions, useNavigation } from '@react-navigation/native';
import type { FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';

/** On a duplicate. Staff can open its main case, and its reporter reads only how the fault stands. */
export function MainCase({ item }: { item: FullCase }): ReactElement | null {
  const { t } = useTranslation();
  const push = usePushCase();
  const { main_case: main, main_case_outcome: outcome } = item;
  if (item.duplicate_of === null) return null;
  return main ? (
    <ListRow
      icon="call-merge"
      title={t('handling.duplicate.main', { number: main.number })}
      detail={main.number > item.number ? t('handling.duplicate.mainIsNewer') : undefined}
      onPress={() => push(main.id)}
    />
  ) : (
    <Notice
      tone={outcome === 'resolved' ? 'green' : 'blue'}
      message={t(`handling.duplicate.outcome.${outcome ?? 'open'}`)}
    />
  );
}

/** On a main case, for staff: what else was said about its fault. */
export function Duplicates({ item }: { item: FullCase }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const push = usePushCase();
  if (item.duplicates.length === 0) return null;
  return (
    <Section title={t('handling.duplicate.list')}>
      {item.duplicates.map(({ id, number, reporter_name, created_at, description, photo_count: count }) => (
        <ListRow
          key={id}
          title={`#${number} · ${reporter_name}`}
          detail={[
            format.date(created_at),
            number < item.number && t('handling.duplicate.earlier'),
            count > 0 && t('handling.duplicate.photos', { count }),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => push(id)}
        >
          <AppText numberOfLines={3}>{description}</AppText>
        </ListRow>
      ))}
    </Section>
  );
}

function usePushCase(): (id: string) => void {
  const navigation = useNavigation();
  return (id) => navigation.dispatch(StackActions.push('CaseDetail', { id }));
}
