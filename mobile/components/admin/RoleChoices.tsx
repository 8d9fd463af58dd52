import { ROLES, type Role } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Choices } from '@/components/common/Choices';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  value: Role;
  onChange: (role: Role) => void;
  error?: string;
  disabled?: boolean;
}

export function RoleChoices(field: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const roles = ROLES.map((value) => ({ value, ...marks.role(value), detail: t(`admin.roleHint.${value}`) }));
  return <Choices label={t('admin.field.role')} options={roles} {...field} />;
}
