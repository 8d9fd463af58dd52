import type { ReactElement, ReactNode } from 'react';
import type { z } from 'zod';
import { Notice } from '@/components/common/Notice';
import type { Question } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import type { FleetSource } from '@/store/admin/sources';
import type { Form } from '@/store/common/form';
import { Activation } from './Activation';
import { FormScreen } from './FormScreen';
import { OpenedRow } from './OpenedRow';

/** In an address, in place of an id. */
export const NEW = 'new';

interface Props<Row, New, Values> {
  id: string;
  source: FleetSource<Row, New>;
  schema: z.ZodType<New>;
  blank: Values;
  valuesOf: (row: Row) => Values;
  nameOf: (row: Row) => string;
  toInput?: (values: Values) => unknown;
  question?: (checked: New) => Question | null;
  children: (form: Form<Values>) => ReactNode;
}

/** Creates, edits, deactivates and reactivates a depot, a vehicle or a category. */
export function FleetEditor<
  Row extends { active: boolean },
  New extends { active?: boolean },
  Values extends Record<string, unknown>,
>(props: Props<Row, New, Values>): ReactElement {
  const { id, source, blank, valuesOf, nameOf, children, ...checks } = props;
  const { t } = useTranslation();
  if (id === NEW) {
    return (
      <FormScreen
        {...checks}
        title={t(`admin.${source.name}.add`)}
        initial={blank}
        save={(checked, { attempt }) => source.create(checked, attempt)}
      >
        {children}
      </FormScreen>
    );
  }
  const title = t(`admin.${source.name}.edit`);
  const consequence = t(`admin.${source.name}.deactivation`);
  return (
    <OpenedRow title={title} source={source} rowKey={id}>
      {(row) => (
        <FormScreen
          {...checks}
          title={title}
          subtitle={nameOf(row)}
          initial={valuesOf(row)}
          save={(_, { edited }) => source.change(id, edited)}
        >
          {(form) => (
            <>
              {children(form)}
              {!row.active && <Notice tone="amber" title={t('admin.deactivated')} message={consequence} />}
              <Activation
                name={nameOf(row)}
                active={row.active}
                consequence={consequence}
                setActive={(active) => source.change(id, { active } as Partial<New>)}
              />
            </>
          )}
        </FormScreen>
      )}
    </OpenedRow>
  );
}
