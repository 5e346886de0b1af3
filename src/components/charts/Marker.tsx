import {View} from 'react-native';
import type {Frame, Point} from './geometry';

const RADIUS = 7;

export function Marker({point, frame}: {point: Point; frame: Frame}) {
  const x = frame.toX(point.x);
  return (
    <>
      <View
        className="absolute w-px bg-muted"
        style={{
          left: x - 0.5,
          top: frame.top,
          height: frame.bottom - frame.top,
        }}
      />
      {Number.isFinite(point.y) ? (
        <View
          className="absolute h-3.5 w-3.5 rounded-full border-[3px] border-text bg-card"
          style={{left: x - RADIUS, top: frame.toY(point.y) - RADIUS}}
        />
      ) : null}
    </>
  );
}
