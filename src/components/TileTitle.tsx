import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Caption, Text} from './Text';

/** The first line of a tile. */
export function TileTitle({
  title,
  caption,
  opens = true,
}: {
  title: string;
  caption?: string;
  opens?: boolean;
}) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="heading">{title}</Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
      {opens ? <Icon glyph={ChevronRight} tone="muted" size={18} /> : null}
    </View>
  );
}
