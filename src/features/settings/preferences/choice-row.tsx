import { useState } from 'react';

import { OptionsSheet, RadioRow, RowGroup, type IconName } from '@/components';

import { LinkRow } from '../setting-rows';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; name: string; detail: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { icon, title, options, selectedValue, onSelect } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(value: Value) {
    setIsSheetOpen(false);
    onSelect(value);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        value={options.find(({ value }) => value === selectedValue)?.name}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionsSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map(({ value, name, detail }) => (
            <RadioRow
              key={value}
              title={name}
              detail={detail}
              isSelected={value === selectedValue}
              onSelect={() => selectValue(value)}
            />
          ))}
        </RowGroup>
      </OptionsSheet>
    </>
  );
}
