import { useState } from 'react';
import { View } from 'react-native';

import { Icon, ListRow, Sheet, type ChoiceProps } from '../ui';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

/** A sheet of radio rows, open while mounted. It closes after a choice. */
function ChoiceSheet<Value>(props: ChoiceProps<Value> & { onClose: () => void }) {
  const { label, choices, value, onChange, onClose } = props;
  return (
    <Sheet title={label} onClose={onClose} holdsRows>
      <View role="radiogroup" aria-label={label}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <ListRow
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              title={choice.label}
              titleColor={isSelected ? 'primary' : 'text'}
              trailing={isSelected ? <Icon name="check" color="primary" /> : null}
              onPress={() => {
                onClose();
                return onChange(choice.value);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  /** Leaves out the arrow, for a narrow box. */
  isCompact?: boolean;
}

export function SelectField<Value>(props: SelectFieldProps<Value>) {
  const { choices, value, onChange, isCompact, ...fieldProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...fieldProps}
        text={choices.find((choice) => choice.value === value)?.label ?? ''}
        icon={isCompact ? undefined : 'chevron-down'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={props.label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
