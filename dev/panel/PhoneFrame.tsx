import type { ReactElement, ReactNode, Ref } from 'react';
import { useWindowDimensions } from 'react-native';

import { PHONE_PATH } from '../simulation/previewPaths';

export interface Appearance {
  orientation: 'portrait' | 'landscape';
  colorScheme: 'light' | 'dark';
}

const SCREEN_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};
/** The bezel and the page's padding, on both sides together. */
const MARGIN_PX = 64;

interface PhoneFrameProps extends Appearance {
  ref: Ref<HTMLIFrameElement>;
  /** Drawn over the screen. */
  children: ReactNode;
}

/** The iframe gives the app a window of the phone's size, and its own color scheme. */
export function PhoneFrame({
  orientation,
  colorScheme,
  ref,
  children,
}: PhoneFrameProps): ReactElement {
  const available = useWindowDimensions();
  const size = SCREEN_SIZES[orientation];
  const scale = Math.min(
    1,
    available.height / (size.height + MARGIN_PX),
    available.width / (size.width + MARGIN_PX),
  );
  return (
    <div className="phone-slot" style={{ width: size.width * scale, height: size.height * scale }}>
      <div className={`phone ${orientation}`} style={{ ...size, scale, colorScheme }}>
        <iframe ref={ref} src={PHONE_PATH} title="Downwind app" />
        {children}
      </div>
    </div>
  );
}
