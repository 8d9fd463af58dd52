import { useState, type ReactElement } from 'react';
import { ChooserList } from './ChooserList';
import type { FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import type { Option } from './options';

interface Props extends FieldProps {
  options: readonly Option[];
  value: string | null;
  onChange: (value: string | null) => void;
  /** Shown for the value, in place of its option's label. */
  text?: string;
  placeholder?: string;
  searchLabel?: string;
  clearable?: boolean;
}

/** A field that opens a searchable list, for more options than a picker can hold. */
export function Chooser(props: Props): ReactElement {
  const { options, value, onChange, text, searchLabel, clearable, ...field } = props;
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value);

  function choose(chosen: string): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <FieldButton
        {...field}
        text={text ?? current?.label}
        icon="magnify"
        onPress={() => setOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {current?.Warning && <current.Warning id={current.value} />}
      {current?.Caveat && <current.Caveat />}
      {open && (
        <ChooserList
          title={field.label}
          searchLabel={searchLabel}
          options={options}
          value={value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
