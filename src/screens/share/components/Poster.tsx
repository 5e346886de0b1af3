import Share from 'lucide-react-native/icons/share';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Rect, Stop, Text} from 'react-native-svg';
import {GRADIENT_STOPS} from '../../../components/Backdrop';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Later} from '../../../components/Later';
import {Caption} from '../../../components/Text';
import {useImageSharing} from '../../../hooks/media';
import {sentence} from '../../../i18n/phrases';
import {useTexts} from '../../../i18n/texts';
import type {Totals} from '../../../models/history';
import {useCardWidth} from '../../../themes/layout';
import {usePalette} from '../../../themes/palette';
import typography from '../../../themes/typography.json';

const WIDTH = 360;
const MARGIN = 14;
const LEFT = 30;
/** The room for a poster's chart or map. */
export const PICTURE = {width: WIDTH - 2 * LEFT, height: 220};

/** On iOS an SVG text takes the face by its weight, whatever the family's name says. */
export const MEDIUM = {fontFamily: typography.fonts.medium, fontWeight: '500'};

interface Props {
  fileName: string;
  title: string;
  /** The first of three figures; pace and calories follow it. */
  lead: {label: string; value: string};
  of: Pick<Totals, 'distanceM' | 'paceSecPerKm' | 'energyKcal'>;
  /** In small print on the image. */
  footnote?: string | null;
  /** Below the image, for the user only. */
  note?: string;
  /** Mounted where the image covers it. */
  behind?: ReactNode;
}

/** The image to share, with its button. Children are SVG shapes within `PICTURE`. */
export function Poster({
  fileName,
  title,
  lead,
  of,
  footnote,
  note,
  behind,
  children,
}: PropsWithChildren<Props>) {
  const {t, format} = useTexts();
  const distance = format.km(of.distanceM);
  const stats = [
    lead,
    {label: t('common.metrics.pace'), value: format.pace(of.paceSecPerKm)},
    {label: t('common.metrics.energy'), value: format.kcal(of.energyKcal)},
  ];
  const {roles, gradient} = usePalette();
  const {image, share} = useImageSharing(fileName);
  const width = useCardWidth();
  const height = children ? 450 : 450 - PICTURE.height - 16;
  const small = {
    fontFamily: typography.fonts.regular,
    fontSize: 12,
    fill: roles.muted,
  };
  const large = {...MEDIUM, fill: roles.text};
  const description = sentence(
    t('share.preview'),
    title,
    distance,
    ...stats.map(({label, value}) => `${label} ${value}`),
  );
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={description}
        className="overflow-hidden rounded-xl">
        <View className="pointer-events-none absolute -z-10">
          <Later>{behind}</Later>
        </View>
        <Svg
          ref={image}
          width={width}
          height={(width * height) / WIDTH}
          viewBox={`0 0 ${WIDTH} ${height}`}>
          <Defs>
            <LinearGradient id="backdrop" x1="0" y1="0" x2="1" y2="1">
              {gradient.map((color, index) => (
                <Stop
                  key={index}
                  offset={GRADIENT_STOPS[index]}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={WIDTH} height={height} fill="url(#backdrop)" />
          <Rect
            x={MARGIN}
            y={MARGIN}
            width={WIDTH - 2 * MARGIN}
            height={height - 2 * MARGIN}
            rx={17}
            fill={roles.card}
          />
          <Text {...small} fontSize={15} x={LEFT} y={46}>
            {title}
          </Text>
          <Text {...large} fontSize={38} x={LEFT} y={88}>
            {distance}
          </Text>
          <G transform={`translate(${LEFT} 106)`}>
            <Later>{children}</Later>
          </G>
          {stats.map(({label, value}, index) => (
            <G
              key={label}
              transform={`translate(${LEFT + (index * PICTURE.width) / stats.length} ${height - 94})`}>
              <Text {...small}>{label}</Text>
              <Text {...large} fontSize={17} y={22}>
                {value}
              </Text>
            </G>
          ))}
          <Text {...small} fontSize={10} x={LEFT} y={height - 30}>
            {footnote ?? t('health.welcome.title')}
          </Text>
        </Svg>
      </View>
      {note ? <Caption>{note}</Caption> : null}
      <Button label={t('share.image')} glyph={Share} onPress={share} />
    </Card>
  );
}
