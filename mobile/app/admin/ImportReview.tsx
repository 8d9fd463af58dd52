import { useNavigation } from '@react-navigation/native';
import { ApiRefusal } from '@vehicle-cases/client';
import type { ImportQuery, ImportResult } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { ImportChanges, ImportColumns, RefusedRows } from '@/components/spreadsheets/ImportDetails';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { useDepots } from '@/store/common/pickers';
import { useImport, useImportPreview, type ImportFile } from '@/store/spreadsheets/import';
import { ScreenFrame } from '../frame/ScreenFrame';
import { DepotField } from './DepotField';
import { NEW } from './FleetEditor';

const NAMED_DEPOTS = 20;

/** What a file would change, and then what it did. */
export function ImportReview({
  file,
  onPickAnother,
}: {
  file: ImportFile;
  onPickAnother: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const depots = useDepots().data?.filter(({ active }) => active);
  const [chosen, setChosen] = useState<ImportQuery>({});
  const options = { depot: depots?.length === 1 ? depots[0]!.id : undefined, ...chosen };
  const preview = useImportPreview(file, options);
  const saving = useImport(file);
  const frame = { title: t('spreadsheets.title'), subtitle: file.name };
  const another = (
    <Button
      mode="text"
      label={t('spreadsheets.chooseAnother')}
      disabled={saving.isPending}
      onPress={onPickAnother}
    />
  );

  if (saving.data) {
    return (
      <ScreenFrame {...frame} footer={<Button label={t('spreadsheets.done')} onPress={navigation.goBack} />}>
        <Notice
          tone="green"
          title={t('spreadsheets.imported')}
          message={t('spreadsheets.result', counts(saving.data))}
        />
        <RefusedRows problems={saving.data.problems} />
        {another}
      </ScreenFrame>
    );
  }
  const { data: result, error } = preview;
  if (!result) {
    const retry = { label: t('common.retry'), onPress: () => void preview.refetch() };
    const isAboutFile = error instanceof ApiRefusal && [413, 422].includes(error.status);
    return (
      <ScreenFrame {...frame}>
        {error ? (
          <Notice message={errorText(error)} action={isAboutFile ? undefined : retry} />
        ) : (
          <Skeleton />
        )}
        {another}
      </ScreenFrame>
    );
  }
  const count = result.created + result.updated;
  const footer = (
    <>
      <Notice message={saving.error && errorText(saving.error)} />
      <Button
        label={count > 0 ? t('spreadsheets.confirm', { count }) : t('spreadsheets.nothing')}
        busy={saving.isPending || preview.isPlaceholderData}
        disabled={offline || count === 0}
        onPress={() => saving.mutate(options)}
      />
    </>
  );
  return (
    <ScreenFrame {...frame} footer={footer}>
      <Notice
        tone={result.problems.length > 0 ? 'amber' : 'blue'}
        message={t('spreadsheets.preview', counts(result))}
      />
      {result.sheet !== null && result.other_sheets.length > 0 && (
        <Notice
          tone="amber"
          message={t('spreadsheets.otherSheets', {
            sheet: result.sheet,
            others: result.other_sheets.join(', '),
          })}
        />
      )}
      <DepotChoices
        result={result}
        options={options}
        hasDepots={depots?.length !== 0}
        onChange={(change) => !saving.isPending && setChosen({ ...chosen, ...change })}
      />
      <ImportColumns columns={result.columns} />
      <RefusedRows problems={result.problems} />
      <ImportChanges result={result} />
      {another}
    </ScreenFrame>
  );
}

interface DepotChoicesProps {
  result: ImportResult;
  options: ImportQuery;
  hasDepots: boolean;
  onChange: (change: ImportQuery) => void;
}

function DepotChoices({ result, options, hasDepots, onChange }: DepotChoicesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { new_depots, without_depot } = result;
  const create = {
    value: 'create',
    icon: 'checkbox-blank-outline',
    label: t('spreadsheets.createDepots', { count: new_depots.length }),
    detail: new_depots.slice(0, NAMED_DEPOTS).join(', ') + (new_depots.length > NAMED_DEPOTS ? '…' : ''),
  } as const;
  const addDepot = { label: t('admin.depots.add'), onPress: () => navigation.navigate('Depot', { id: NEW }) };
  return (
    <>
      {new_depots.length > 0 && (
        <Choices
          label={t('spreadsheets.unknownDepots')}
          options={[create]}
          value={options.create_depots ? [create.value] : []}
          onChange={() => onChange({ create_depots: !options.create_depots })}
        />
      )}
      {without_depot > 0 && !hasDepots && (
        <Notice tone="amber" message={t('spreadsheets.needsDepot')} action={addDepot} />
      )}
      {without_depot > 0 && hasDepots && (
        <DepotField
          hint={t('spreadsheets.withoutDepot', { count: without_depot })}
          value={options.depot ?? null}
          onChange={(depot) => onChange({ depot: depot ?? undefined })}
        />
      )}
    </>
  );
}

function counts({
  created,
  updated,
  unchanged,
  problems,
}: ImportResult): Record<'created' | 'updated' | 'unchanged' | 'refused', number> {
  return { created, updated, unchanged, refused: problems.length };
}
