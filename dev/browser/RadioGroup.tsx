import type { ReactElement } from 'react';

interface RadioGroupProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option | undefined;
  onChange: (option: Option) => void;
}

export function RadioGroup<Option extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Option>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      {options.map((option) => (
        <label key={option}>
          <input
            type="radio"
            name={label}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {option}
        </label>
      ))}
    </fieldset>
  );
}
