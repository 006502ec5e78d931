import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import {
  BRAND_BACKGROUND_COLOR,
  BRAND_CORNER_RADIUS,
  BRAND_SHAPES,
  BRAND_VIEW_BOX_SIZE,
} from './brandGeometry';

export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${BRAND_VIEW_BOX_SIZE} ${BRAND_VIEW_BOX_SIZE}`}>
        <Rect
          width={BRAND_VIEW_BOX_SIZE}
          height={BRAND_VIEW_BOX_SIZE}
          rx={BRAND_CORNER_RADIUS}
          fill={BRAND_BACKGROUND_COLOR}
        />
        {BRAND_SHAPES.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
