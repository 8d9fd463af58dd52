import { useState, type ReactElement } from 'react';
import { depotOption } from '@/components/common/options';
import { Select } from '@/components/common/Select';
import { useTranslation } from '@/lib/i18n';
import { useDepots } from '@/store/common/pickers';

interface Props {
  value: string | null;
  onChange: (id: string | null) => void;
  error?: string;
  hint?: string;
  optional?: boolean;
}

/** Offers the active depots, and a deactivated one only to what already belongs there. */
export function DepotField({ optional, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const [original] = useState(field.value);
  const depots =
    useDepots().data?.filter(({ id, active }) => active || id === original || id === field.value) ?? [];
  return (
    <Select
      {...field}
      label={t('admin.field.depot_id')}
      placeholder={optional ? t('admin.noDepot') : undefined}
      options={depots.map((depot) => depotOption(depot, t))}
    />
  );
}
