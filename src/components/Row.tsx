import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {sentence} from '../i18n/phrases';
import {useStacked} from '../themes/layout';
import {Icon} from './Icon';
import {Caption, Text} from './Text';
import {Tile} from './Tile';

interface Props {
  title: string;
  caption?: string;
  value?: string;
  valueCaption?: string;
  /** Replaces the value and captions for a screen reader. */
  spoken?: string;
  leading?: ReactNode;
  onPress?: () => void;
}

/** Title at the left and value at the right; under large text, one above the other. */
export function Row(props: PropsWithChildren<Props>) {
  const {title, caption, value, valueCaption, leading, onPress, children} =
    props;
  const stacked = useStacked();
  return (
    <Tile
      label={title}
      value={props.spoken ?? sentence(value, valueCaption, caption)}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3">
      {stacked ? null : leading}
      <View className="flex-1 gap-1.5">
        <View
          className={
            stacked ? '' : 'flex-row items-center justify-between gap-3'
          }>
          <View className={stacked ? '' : 'flex-1'}>
            <Text strong>{title}</Text>
            {caption ? <Caption>{caption}</Caption> : null}
          </View>
          {value ? (
            <View className={stacked ? '' : 'max-w-[55%] items-end'}>
              <Text strong>{value}</Text>
              {valueCaption ? <Caption>{valueCaption}</Caption> : null}
            </View>
          ) : null}
        </View>
        {children}
      </View>
      {onPress && !value ? (
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      ) : null}
    </Tile>
  );
}
