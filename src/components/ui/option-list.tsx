import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';
import { List } from './list';
import { ListRow } from './list-row';
import type { OptionValue, SelectionProps } from './option';
import { Touchable } from './touchable';

export function OptionList<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View role="radiogroup">
      <List>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              trailing={option.value === value && <Icon icon={Check} />}
            />
          </Touchable>
        ))}
      </List>
    </View>
  );
}
