import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {View} from 'react-native';
import {aloud, sentence} from '../i18n/phrases';
import {useTexts, type Texts} from '../i18n/texts';
import type {BodyFigures} from '../stats/body';
import {CARD} from './Card';
import {Figure} from './Figure';
import {Icon} from './Icon';
import {Caption, Text} from './Text';
import {Tile} from './Tile';
import {TileTitle} from './TileTitle';

const ARROWS = {rising: TrendingUp, falling: TrendingDown, stable: MoveRight};

function trendText({t, format}: Texts, {trend, current}: BodyFigures): string {
  if (trend.direction === null) {
    return t(`body.noTrend.${trend.missing}`);
  }
  const size = Math.abs(trend.change);
  const sign = size < 0.05 ? '±' : trend.change > 0 ? '+' : '−';
  return t('body.change', {change: sign + format.body(current.kind, size)});
}

/** The latest weight or body fat with its arrow. With `onPress` it is a card of its own. */
export function BodySummary({
  figures,
  onPress,
}: {
  figures: BodyFigures;
  onPress?: () => void;
}) {
  const texts = useTexts();
  const {t, format, spoken} = texts;
  const {kind, value} = figures.current;
  const {direction} = figures.trend;
  const title = t(`body.kinds.${kind}`);
  const date = format.date(figures.days[figures.days.length - 1]!.day);
  const word = direction && t(`body.trend.${direction}`);
  return (
    <Tile
      label={title}
      value={sentence(
        spoken.body(kind, value),
        date,
        word,
        trendText(aloud(texts), figures),
      )}
      onPress={onPress}
      className={onPress ? CARD : 'gap-3'}>
      <TileTitle title={title} caption={date} opens={!!onPress} />
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Figure size="hero">{format.body(kind, value)}</Figure>
          {direction ? (
            <View className="flex-row items-center gap-1.5 rounded-xl bg-tint px-3 py-1.5">
              <Icon glyph={ARROWS[direction]} />
              <Text strong>{word}</Text>
            </View>
          ) : null}
        </View>
        <Caption>{trendText(texts, figures)}</Caption>
      </View>
    </Tile>
  );
}
