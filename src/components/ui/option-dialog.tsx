import { Dialog } from './dialog';
import type { OptionValue, SelectionProps } from './option';
import { OptionList } from './option-list';

interface OptionDialogProps<Value extends OptionValue> extends SelectionProps<Value> {
  title: string;
  /** Also called when an option is selected. */
  onClose(): void;
}

export function OptionDialog<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionDialogProps<Value>) {
  function selectOption(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <OptionList options={options} value={value} onChange={selectOption} />
    </Dialog>
  );
}
