import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  value: string;
  size: number;
}

/** Black modules with no margin. The parent provides the white background around them. */
export function QrCode({ value, size }: QrCodeProps): ReactElement {
  const { data, size: moduleCount } = useMemo(
    () => encode(value, { ecc: 'M', border: 0 }),
    [value],
  );
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Path d={squares.join('')} fill="#000000" />
    </Svg>
  );
}
