import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {useTexts} from '../../i18n/texts';
import {useStacked} from '../../themes/layout';
import {RoundButton} from '../Button';
import {Caption, Text} from '../Text';
import {Tile} from '../Tile';

export interface Reading {
  title: string;
  value: string;
  spoken: string;
  onOpen?: () => void;
}

interface Props {
  reading: Reading | null;
  hint: string;
  onStep: (steps: number) => void;
}

/** What the marker is on, and buttons that move it without a gesture. */
export function Readout({reading, hint, onStep}: Props) {
  const {t} = useTexts();
  const stacked = useStacked();
  return (
    <View className={stacked ? 'gap-2' : 'flex-row items-start gap-2'}>
      <View className={stacked ? '' : 'min-h-11 flex-1 justify-center'}>
        {reading ? (
          <Tile
            label={reading.title}
            value={reading.spoken}
            onPress={reading.onOpen}
            className="justify-center">
            <Caption>{reading.title}</Caption>
            <Text strong tone={reading.onOpen ? 'accent' : 'text'}>
              {reading.onOpen ? `${reading.value} ›` : reading.value}
            </Text>
          </Tile>
        ) : (
          <Caption>{hint}</Caption>
        )}
      </View>
      <View className="flex-row gap-2">
        <RoundButton
          label={t('common.chart.previous')}
          glyph={ChevronLeft}
          onPress={() => onStep(-1)}
        />
        <RoundButton
          label={t('common.chart.next')}
          glyph={ChevronRight}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
