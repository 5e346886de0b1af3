import {ActivityIndicator, Pressable} from 'react-native';
import {usePalette} from '../themes/palette';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

const KINDS = {
  primary: {fill: 'bg-accent', tone: 'onAccent'},
  plain: {fill: 'bg-page', tone: 'accent'},
  destructive: {fill: 'bg-page', tone: 'bad'},
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  glyph,
  busy = false,
}: Props) {
  const {fill, tone} = KINDS[kind];
  const {roles} = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-60 ${fill}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={roles[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} size={18} />
      )}
      <Text strong tone={tone} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface RoundProps {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  disabled?: boolean;
  tone?: 'text' | 'bad';
}

export function RoundButton({
  label,
  glyph,
  onPress,
  disabled = false,
  tone = 'text',
}: RoundProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full bg-page active:opacity-60">
      <Icon glyph={glyph} tone={disabled ? 'line' : tone} />
    </Pressable>
  );
}
