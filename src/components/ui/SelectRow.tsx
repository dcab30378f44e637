import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { DialogFrame } from './DialogFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { CheckIcon, ChevronDownIcon, CloseIcon } from './icons';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface SelectRowProps<Value> {
  label: string;
  options: { value: Value; title: string; description?: string; accessory: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option, and opens a dialog with all of them. */
export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        aria-label={`${label}: ${selectedOption?.title}`}
        aria-expanded={isOpen}
        caption={label}
        title={selectedOption?.title ?? ''}
        description={selectedOption?.description}
        trailing={selectedOption?.accessory}
        trailingIcon={ChevronDownIcon}
        onPress={openDialog}
      />
      {isOpen && (
        <DialogFrame label={label} onDismiss={() => setIsOpen(false)}>
          <View className="flex-row items-center justify-between py-2 pl-4 pr-2">
            <Text role="heading" variant="section">
              {label}
            </Text>
            <IconButton
              icon={CloseIcon}
              label="Close"
              hasBorder={false}
              onPress={() => setIsOpen(false)}
            />
          </View>
          <ScrollView role="radiogroup" aria-label={label} contentContainerClassName="pb-2">
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-label={option.title}
                aria-checked={option.value === value}
                title={option.title}
                description={option.description}
                leading={
                  <View className="w-[22px]">
                    {option.value === value && <Icon icon={CheckIcon} tone="accent" />}
                  </View>
                }
                trailing={option.accessory}
                onPress={() => selectOption(option.value)}
              />
            ))}
          </ScrollView>
        </DialogFrame>
      )}
    </>
  );
}
