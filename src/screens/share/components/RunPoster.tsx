import {useState} from 'react';
import {G, Image, Rect} from 'react-native-svg';
import {useRouteDrawing} from '../../../hooks/details';
import {useRouteMap} from '../../../hooks/media';
import {useTexts} from '../../../i18n/texts';
import {RouteLines} from '../../../lib/map/BlankMap';
import type {CountedRun} from '../../../models/history';
import {isoOfDay} from '../../../stats/calendar';
import {regionOf} from '../../../stats/route/region';
import {usePalette} from '../../../themes/palette';
import {Unread} from '../../shared/ReadStates';
import {PICTURE, Poster} from './Poster';

/** Shows no source app: a watch's name often holds its owner's. */
export function RunPoster({run}: {run: CountedRun}) {
  const {t, format} = useTexts();
  const {roles, paceBands} = usePalette();
  const RouteMap = useRouteMap();
  const {value: drawing, failed} = useRouteDrawing(run);
  const [mapPng, setMapPng] = useState<string>();
  if (!drawing) {
    return <Unread failed={failed} />;
  }
  const {stretches} = drawing;
  const region = regionOf(stretches);
  return (
    <Poster
      // Only a map that renders can make the picture of itself.
      behind={
        region && !mapPng ? (
          <RouteMap
            {...PICTURE}
            region={region}
            stretches={[]}
            onPicture={setMapPng}
          />
        ) : null
      }
      fileName={`run-${isoOfDay(run.day)}.png`}
      title={format.date(run.day, 'spoken')}
      of={run}
      note={region ? t('share.routeNote') : undefined}
      lead={{
        label: t('run.duration'),
        value: format.duration(run.durationSec),
      }}>
      {region ? (
        <G>
          <Rect {...PICTURE} rx={12} fill={roles.page} />
          {mapPng ? (
            <Image
              {...PICTURE}
              href={{uri: `data:image/png;base64,${mapPng}`}}
            />
          ) : null}
          <RouteLines
            {...PICTURE}
            region={region}
            stretches={stretches}
            colors={paceBands}
          />
        </G>
      ) : null}
    </Poster>
  );
}
