import type { FullCase } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { assigneeOptions } from '@/components/cases/AssigneePicker';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChooserList } from '@/components/common/ChooserList';
import { ListRow } from '@/components/common/ListRow';
import type { Option } from '@/components/common/options';
import { Section } from '@/components/common/Section';
import { AssignmentNote } from '@/components/triage/TriageNotes';
import { HAS_KEYS } from '@/lib/device/keys';
import { useTranslation } from '@/lib/i18n';
import type { IconName } from '@/lib/theme/marks';
import { caseTitle } from '@/lib/vehicles/name';
import { useDepotName, useStaff } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import { Loaded } from '../frame/Loaded';
import { digitShortcuts, useShortcuts } from '../frame/use-shortcuts';

const MOST_IN_VIEW = 20;

interface Props {
  item: FullCase;
  disabled: boolean;
  onAssign: (member: Option) => void;
}

/** One tap on a name assigns the case. */
export function AssigneeStep({ item, disabled, onAssign }: Props): ReactElement {
  const { t } = useTranslation();
  const staff = useStaff();
  const [searching, setSearching] = useState(false);
  const candidates = { depotName: useDepotName(), depotId: item.depot_id, ownId: useMembership().id };
  const options = assigneeOptions({ ...candidates, staff: staff.data ?? [] }, t);
  useShortcuts(digitShortcuts(options, onAssign), !disabled);

  function choose(id: string): void {
    setSearching(false);
    const member = options.find(({ value }) => value === id);
    if (member) onAssign(member);
  }

  return (
    <Section title={t('triage.whoGetsIt')}>
      <AppText muted numberOfLines={2}>{`${caseTitle(item)} · ${item.description}`}</AppText>
      <AssignmentNote item={item} />
      <Loaded query={staff}>
        {() =>
          options
            .slice(0, MOST_IN_VIEW)
            .map(({ value, label, detail, icon }, index) => (
              <ListRow
                key={value}
                title={label}
                detail={detail}
                icon={HAS_KEYS && index < 9 ? (`numeric-${index + 1}-box-outline` as IconName) : icon}
                trailingIcon={null}
                disabled={disabled}
                onPress={() => choose(value)}
              />
            ))
        }
      </Loaded>
      {options.length > MOST_IN_VIEW && (
        <Button mode="text" label={t('triage.someoneElse')} onPress={() => setSearching(true)} />
      )}
      {searching && (
        <ChooserList
          title={t('handling.assign.label')}
          options={options}
          value={null}
          onChoose={choose}
          onClose={() => setSearching(false)}
        />
      )}
    </Section>
  );
}
