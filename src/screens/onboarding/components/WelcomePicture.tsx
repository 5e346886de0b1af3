import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {usePalette} from '../../../themes/palette';

const BAR_HEIGHTS = [30, 46, 38, 62, 54, 78, 96];

/** Weeks that grow, with a route winding over them. */
export function WelcomePicture() {
  const {roles} = usePalette();
  return (
    <View aria-hidden>
      <Svg width={250} height={130}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={12 + index * 33}
            y={126 - height}
            width={26}
            height={height}
            rx={8}
            fill={index === BAR_HEIGHTS.length - 1 ? roles.mark : roles.tint}
          />
        ))}
        <Path
          d="M25 80C45 80 44 58 62 60S84 76 100 62 116 40 134 44 158 58 174 40 200 14 223 14"
          fill="none"
          stroke={roles.second}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={25} cy={80} r={6} fill={roles.second} />
        <Circle
          cx={223}
          cy={14}
          r={7}
          fill={roles.card}
          stroke={roles.mark}
          strokeWidth={5}
        />
      </Svg>
    </View>
  );
}
