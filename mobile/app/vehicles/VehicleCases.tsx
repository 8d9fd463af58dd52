import { StackActions, useNavigation } from '@react-navigation/native';
import type { CaseRow, Page } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { CaseCard } from '@/components/cases/CaseCard';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { caseGroupFilters, useVehicleCases, type CaseGroup } from '@/store/vehicles/queries';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { Loaded } from '../frame/Loaded';

const MOST_SHOWN = 4;

export function VehicleCases({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openList = useOpenCaseList();
  const openCase = (caseId: string): void =>
    navigation.dispatch(StackActions.push('CaseDetail', { id: caseId }));

  function section(
    group: CaseGroup,
    { items }: Page<CaseRow>,
    title: string,
    empty?: string,
  ): ReactElement | null {
    if (items.length === 0 && !empty) return null;
    const seeAll = items.length > MOST_SHOWN && (
      <Button
        mode="text"
        label={t('vehicles.screen.seeAll')}
        spokenLabel={`${t('vehicles.screen.seeAll')}: ${title}`}
        onPress={() => openList(caseGroupFilters(id)[group])}
      />
    );
    return (
      <Section title={title} action={seeAll}>
        {items.length === 0 && <AppText muted>{empty}</AppText>}
        {items.slice(0, MOST_SHOWN).map((row) => (
          <CaseCard key={row.id} row={row} onPress={openCase} hidesVehicleState />
        ))}
      </Section>
    );
  }

  return (
    <Loaded query={useVehicleCases(id)}>
      {({ holding, open, history }) => (
        <>
          {section('holding', holding, t('vehicles.screen.holding'))}
          {holding.items.length > 0
            ? section('open', open, t('vehicles.screen.otherOpen'))
            : section('open', open, t('vehicles.screen.open_cases'), t('vehicles.screen.noneOpen'))}
          {section(
            'history',
            history,
            t('vehicles.screen.history'),
            holding.items.length > 0 ? undefined : t('vehicles.screen.noHistory'),
          )}
        </>
      )}
    </Loaded>
  );
}
