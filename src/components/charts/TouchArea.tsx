import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

export interface Zoom {
  /** `focus` is between the fingers, in the x axis's units. */
  onStart(focus: number): void;
  /** `scale` is against the start of the pinch. */
  onChange(scale: number): void;
}

const SLOP = 8;

interface Props {
  onTouch: (x: number, y: number) => void;
  zoom: Zoom | undefined;
  valueAt: (x: number) => number;
}

/** Covers a plot. Tap and sideways drag move the marker; an upright drag is left to the scroll view. */
export function TouchArea({onTouch, zoom, valueAt}: Props) {
  const touch = ({x, y}: {x: number; y: number}) => onTouch(x, y);
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: touch,
  });
  const drag = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: touch,
    onUpdate: touch,
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    enabled: zoom !== undefined,
    onActivate: ({focalX}) => zoom?.onStart(valueAt(focalX)),
    onUpdate: ({scale}) => zoom?.onChange(scale),
  });
  return (
    <View className="absolute inset-0">
      <GestureDetector
        gesture={useCompetingGestures(pinch, drag, tap)}
        touchAction="pan-y">
        <View collapsable={false} className="flex-1" />
      </GestureDetector>
    </View>
  );
}
