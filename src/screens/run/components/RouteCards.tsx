import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Legend, type LegendEntry} from '../../../components/charts/Legend';
import {IconBadge} from '../../../components/Icon';
import {Later} from '../../../components/Later';
import {Note} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {useRouteDrawing, useTrack} from '../../../hooks/details';
import {useRouteMap} from '../../../hooks/media';
import {useTexts, type Texts} from '../../../i18n/texts';
import {lineWidthOf} from '../../../lib/map/RouteMap';
import type {CountedRun} from '../../../models/history';
import type {BandEdges} from '../../../models/route';
import {regionOf} from '../../../stats/route/region';
import {useCardWidth} from '../../../themes/layout';
import {usePalette, type Palette} from '../../../themes/palette';
import {Unread} from '../../shared/ReadStates';
import {SplitsCard} from './SplitsCard';

const MAP_HEIGHT = 240;
const BANDS = [0, 1, 2, 3, 4] as const;

const legendOf = (
  edges: BandEdges,
  {t, format}: Texts,
  {paceBands}: Palette,
): LegendEntry[] =>
  BANDS.map(band => {
    const [from, to] = [edges[band - 1], edges[band as 0]];
    const paces =
      from === undefined
        ? t('run.under', {pace: format.duration(to)})
        : band === 4
          ? t('run.from', {pace: format.duration(from)})
          : `${format.duration(from)}–${format.duration(to)}`;
    return {
      label: `${t(`run.bands.${band}`)}: ${paces}`,
      series: {
        shape: 'line',
        points: [],
        color: paceBands[band]!,
        width: lineWidthOf(band),
      },
    };
  });

export function RouteCards({run}: {run: CountedRun}) {
  const texts = useTexts();
  const {t} = texts;
  const palette = usePalette();
  const RouteMap = useRouteMap();
  const width = useCardWidth();
  const track = useTrack(run).value;
  const {value: drawing, failed} = useRouteDrawing(run);
  if (!track || !drawing) {
    return <Unread failed={failed} />;
  }
  const region = regionOf(drawing.stretches);
  if (!region) {
    return (
      <Card>
        <Row
          leading={<IconBadge glyph={MapPinOff} />}
          title={t(run.hasRoute ? 'run.unusableRoute' : 'run.noRoute')}
        />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('run.map')}
          className="overflow-hidden rounded-xl">
          <RouteMap
            stretches={drawing.stretches}
            region={region}
            width={width}
            height={MAP_HEIGHT}
          />
        </View>
        {drawing.edges ? (
          <Legend entries={legendOf(drawing.edges, texts, palette)} />
        ) : null}
        {track.trusted ? null : <Note text={t('run.untrusted')} />}
      </Card>
      <Later>{track.trusted ? <SplitsCard track={track} /> : null}</Later>
    </>
  );
}
