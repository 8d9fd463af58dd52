import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { useTranslation } from '@/lib/i18n';

const STEP = 50;

interface Props<Item> {
  items: Item[];
  first: number;
  children: (item: Item) => ReactElement;
}

/** The first few items, and a button for more. */
export function ShowMoreList<Item>({ items, first, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  // A button would take as much room as the one item that it hides.
  const shown = items.length === limit + 1 ? items.length : limit;
  const count = Math.min(items.length - shown, STEP);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button
          mode="text"
          icon="chevron-down"
          label={t('statistics.showMore', { count })}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  );
}
