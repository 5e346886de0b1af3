import {Pressable, Switch, View} from 'react-native';
import {Caption, Text} from '../../../components/Text';
import {usePalette} from '../../../themes/palette';

interface Props {
  title: string;
  caption: string;
  isOn: boolean;
  onSwitch: (on: boolean) => void;
}

/** The switch is the control; a tap on its text works it too, as the switch alone is a small target. */
export function SwitchRow({title, caption, isOn, onSwitch}: Props) {
  const {roles} = usePalette();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onSwitch(!isOn)}
        className="min-h-11 shrink grow basis-44 active:opacity-60">
        <Text strong>{title}</Text>
        <Caption>{caption}</Caption>
      </Pressable>
      <Switch
        accessibilityLabel={title}
        value={isOn}
        onValueChange={onSwitch}
        trackColor={{true: roles.mark, false: roles.muted}}
        ios_backgroundColor={roles.muted}
      />
    </View>
  );
}
