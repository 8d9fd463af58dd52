import { ROLES, type Role } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/common/Choices';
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
