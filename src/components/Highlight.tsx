import {View} from 'react-native';
import {sentence} from '../i18n/phrases';
import type {ColorRole} from '../themes/palette';
import {Figure} from './Figure';
import {Icon, type Glyph} from './Icon';
import {Caption} from './Text';
import {Tile} from './Tile';

interface Props {
  title: string;
  value: string;
  spoken: string;
  captions: (string | false | undefined)[];
  /** With an icon the tile is coloured. */
  glyph?: Glyph;
  tone?: ColorRole;
  onPress?: () => void;
}

/** One record as a tile. */
export function Highlight({
  title,
  value,
  spoken,
  captions,
  glyph,
  tone,
  onPress,
}: Props) {
  return (
    <Tile
      label={title}
      value={sentence(spoken, ...captions)}
      onPress={onPress}
      className={`grow rounded-xl px-3 py-2.5 ${glyph ? 'bg-tint' : 'bg-page'}`}>
      {glyph ? (
        <View className="pb-1">
          <Icon glyph={glyph} tone={tone} />
        </View>
      ) : null}
      <Caption>{title}</Caption>
      <Figure>{value}</Figure>
      {captions.map(caption =>
        caption ? (
          <Caption key={caption} size="small">
            {caption}
          </Caption>
        ) : null,
      )}
    </Tile>
  );
}
