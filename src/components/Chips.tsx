import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface Props<T> {
  label: string;
  options: readonly T[];
  chosen: T | undefined;
  nameOf: (option: T) => string;
  onChoose: (option: T) => void;
}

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
        // The target is taller than the chip that it shows.
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          className="min-h-11 min-w-11 max-w-full grow justify-center py-1 active:opacity-60">
          <View
            className={`rounded-xl px-2.5 py-2 ${option === chosen ? 'bg-accent' : 'bg-page'}`}>
            <Text
              size="caption"
              strong={option === chosen}
              tone={option === chosen ? 'onAccent' : 'text'}
              className="text-center">
              {nameOf(option)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
