import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { Pill, PillRow } from '@/components/common/Pill';
import { useTranslation } from '@/lib/i18n';
import type { IconName, Mark } from '@/lib/theme/marks';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  active?: boolean;
  pills?: (Mark | false)[];
  onPress: () => void;
  children?: ReactNode;
}

/** A row of an admin list, which says so when it is deactivated. */
export function RecordRow({ active = true, pills = [], children, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const deactivated: Mark = { tone: 'amber', icon: 'cancel', label: t('admin.deactivated') };
  const shown = [!active && deactivated, ...pills].filter((pill) => pill !== false);
  return (
    <ListRow {...row}>
      {children}
      {shown.length > 0 && (
        <PillRow>
          {shown.map((pill) => (
            <Pill key={pill.icon} {...pill} />
          ))}
        </PillRow>
      )}
    </ListRow>
  );
}

export function depotPill(name: string | undefined): Mark | false {
  return name !== undefined && { tone: 'neutral', icon: 'warehouse', label: name };
}
