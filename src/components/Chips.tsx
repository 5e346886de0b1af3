import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface Props<T> {
  label: string;
  options: readonly T[];
  chosen: T | undefined;
  nameOf: (option: T) => string;
  onChoose: (option: T) => void;
}

interface ChipProps<T> extends Pick<Props<T>, 'onChoose'> {
  option: T;
  name: string;
  isChosen: boolean;
}

function ChipView<T>({option, name, isChosen, onChoose}: ChipProps<T>) {
  return (
    // The target is taller than the chip that it shows.
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(option)}
      className="min-h-11 min-w-11 max-w-full grow justify-center py-1 active:opacity-60">
      <Text
        size="caption"
        strong={isChosen}
        tone={isChosen ? 'onAccent' : 'text'}
        className={`overflow-hidden rounded-xl px-2.5 py-2 text-center ${isChosen ? 'bg-accent' : 'bg-page'}`}>
        {name}
      </Text>
    </Pressable>
  );
}
const Chip = memo(ChipView) as typeof ChipView;

export function Chips<T extends string>({
  label,
  options,
  chosen,
  nameOf,
  onChoose,
}: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-x-1.5">
      {options.map(option => (
        <Chip
          key={option}
          option={option}
          name={nameOf(option)}
          isChosen={option === chosen}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}
