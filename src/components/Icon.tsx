import type Flame from 'lucide-react-native/icons/flame';
import {memo} from 'react';
import {View} from 'react-native';
import {usePalette, type ColorRole} from '../themes/palette';

export type Glyph = typeof Flame;

interface Props {
  glyph: Glyph;
  tone?: ColorRole;
  size?: number;
}

const FIXED = {flexShrink: 0};

/** Decoration only: the text beside it carries the meaning. */
export const Icon = memo(function IconShape({
  glyph: Shape,
  tone = 'accent',
  size = 20,
}: Props) {
  return <Shape color={usePalette().roles[tone]} size={size} style={FIXED} />;
});

export function IconBadge({glyph, tone}: Omit<Props, 'size'>) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
      <Icon glyph={glyph} tone={tone} />
    </View>
  );
}
