import {useRef} from 'react';
import MapView, {Polyline} from 'react-native-maps';
import {usePalette} from '../../themes/palette';
import {withTimeout} from '../withTimeout';
import {fittedRegion} from './projection';
import {lineWidthOf, type RouteMapProps} from './RouteMap';

const PICTURE_PATIENCE_MS = 8000;

export function AppleMap({stretches, onPicture, ...frame}: RouteMapProps) {
  const {paceBands} = usePalette();
  const map = useRef<MapView>(null);
  const {width, height} = frame;
  const region = fittedRegion(frame);

  function takePicture() {
    if (onPicture && map.current) {
      // As base64: a file would land in Documents, which is backed up.
      const picture = map.current.takeSnapshot({
        width,
        height,
        region,
        result: 'base64',
      });
      withTimeout(picture, PICTURE_PATIENCE_MS).then(
        png => onPicture(png.replace(/\s/g, '')),
        // Without a picture the caller keeps its blank ground.
        () => {},
      );
    }
  }

  return (
    <MapView
      ref={map}
      style={{width, height}}
      initialRegion={region}
      mapType="mutedStandard"
      showsPointsOfInterests={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={takePicture}>
      {/* One solid line per stretch: `strokeColors` has drawing bugs. */}
      {stretches.map(({band, coordinates}, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={paceBands[band]}
          strokeWidth={lineWidthOf(band)}
        />
      ))}
    </MapView>
  );
}
