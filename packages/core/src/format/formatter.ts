import { coreResources, resolveLanguage } from '../locales';

export const UNIT_SYSTEMS = ['metric', 'aviation'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const METERS_PER_FOOT = 0.3048;
const METERS_PER_NAUTICAL_MILE = 1852;
/** U+2212 has the width of the plus sign, so a readout does not shift when its sign changes. */
const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

export interface Readout {
  value: string;
  unit: string;
  /** Value and unit in one string that does not break across lines. */
  text: string;
}

/** A null argument gives the value "—". */
export interface Formatter {
  /** Metric in both unit systems: "230 m", "1.4 km", "27 km". */
  formatDistance(distanceM: number | null): Readout;
  /** Rounded to minutes, at least 1: "4 min", or value "1 h 5" and unit "min". */
  formatDuration(durationS: number): Readout;
  /** Rounded down: "12 s", "6 min", "1 h 5 min". */
  formatAge(ageMs: number): string;
  formatAltitude(altitudeM: number | null): Readout;
  formatSpeed(speedMs: number | null): Readout;
  /** Signed unless it rounds to zero: "+1.4 m/s", "−280 ft/min", "0.0 m/s". */
  formatVerticalSpeed(verticalSpeedMs: number | null): Readout;
  formatAccuracy(accuracyM: number | null): Readout;
  /** Value "074°", with the abbreviated compass point as its unit. */
  formatBearing(bearingDeg: number | null): Readout;
  /** The compass point in full: "southeast". */
  formatDirection(bearingDeg: number): string;
  /** In the device's time zone. */
  formatClockTime(timeMs: number, precision?: 'minutes' | 'seconds'): string;
}

export interface FormatterOptions {
  /** BCP 47 tag. Its language selects the unit names, and the whole tag the number format. */
  locale: string;
  units: UnitSystem;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS.at(Math.round(bearingDeg / 45) % COMPASS_POINTS.length) ?? 'n';
}

/** Uses only the `Intl` options that Hermes implements on both iOS and Android. */
export function createFormatter({ locale, units }: FormatterOptions): Formatter {
  const { unit, compass, direction } = coreResources[resolveLanguage([locale])];
  const isMetric = units === 'metric';
  const integerFormat = createNumberFormat(locale, 0);
  const decimalFormat = createNumberFormat(locale, 1);
  const timeFormats = {
    minutes: new Intl.DateTimeFormat(locale, { timeStyle: 'short' }),
    seconds: new Intl.DateTimeFormat(locale, { timeStyle: 'medium' }),
  };

  /** Rounds `value` to a multiple of `step` before choosing the sign, which avoids "-0.0". */
  function formatNumber(value: number, step: number, positiveSign = ''): string {
    const magnitude = Math.round(Math.abs(value) / step) * step;
    const digits = (step < 1 ? decimalFormat : integerFormat).format(magnitude);
    if (magnitude === 0) return digits;
    return (value < 0 ? MINUS_SIGN : positiveSign) + digits;
  }

  function formatMinutes(totalMinutes: number): Readout {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return createReadout(`${minutes}`, unit.minute);
    if (minutes === 0) return createReadout(`${hours}`, unit.hour);
    return createReadout(`${hours} ${unit.hour} ${minutes}`, unit.minute);
  }

  function formatLength(lengthM: number, positiveSign = ''): Readout {
    return isMetric
      ? createReadout(formatNumber(lengthM, 1, positiveSign), unit.meter)
      : createReadout(formatNumber(lengthM / METERS_PER_FOOT, 1, positiveSign), unit.foot);
  }

  return {
    formatDistance: acceptNull((distanceM) => {
      if (distanceM < 995) {
        return createReadout(formatNumber(distanceM, distanceM < 100 ? 5 : 10), unit.meter);
      }
      const step = distanceM < 9_950 ? 0.1 : 1;
      return createReadout(formatNumber(distanceM / 1000, step), unit.kilometer);
    }),

    formatDuration: (durationS) => formatMinutes(Math.max(1, Math.round(durationS / 60))),

    formatAge(ageMs) {
      const ageS = Math.floor(ageMs / 1000);
      return ageS < 60
        ? createReadout(`${ageS}`, unit.second).text
        : formatMinutes(Math.floor(ageS / 60)).text;
    },

    formatAltitude: acceptNull((altitudeM) => formatLength(altitudeM)),

    formatSpeed: acceptNull((speedMs) => {
      const metersPerHour = speedMs * 3600;
      return isMetric
        ? createReadout(formatNumber(metersPerHour / 1000, 1), unit.kilometersPerHour)
        : createReadout(formatNumber(metersPerHour / METERS_PER_NAUTICAL_MILE, 1), unit.knot);
    }),

    formatVerticalSpeed: acceptNull((verticalSpeedMs) => {
      const feetPerMinute = (verticalSpeedMs / METERS_PER_FOOT) * 60;
      return isMetric
        ? createReadout(formatNumber(verticalSpeedMs, 0.1, '+'), unit.metersPerSecond)
        : createReadout(formatNumber(feetPerMinute, 10, '+'), unit.feetPerMinute);
    }),

    formatAccuracy: acceptNull((accuracyM) => formatLength(accuracyM, '±')),

    formatBearing: acceptNull((bearingDeg) => {
      const degrees = ((Math.round(bearingDeg) % 360) + 360) % 360;
      const value = `${String(degrees).padStart(3, '0')}°`;
      return createReadout(value, compass[getCompassPoint(bearingDeg)]);
    }),

    formatDirection: (bearingDeg) => direction[getCompassPoint(bearingDeg)],

    formatClockTime: (timeMs, precision = 'minutes') => timeFormats[precision].format(timeMs),
  };
}

function createNumberFormat(locale: string, decimalCount: number): Intl.NumberFormat {
  // Without grouping, a German "1.250 m" cannot be misread as a decimal.
  return new Intl.NumberFormat(locale, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
    useGrouping: false,
  });
}

function createReadout(value: string, unit: string): Readout {
  return { value, unit, text: `${value} ${unit}`.replaceAll(' ', NO_BREAK_SPACE) };
}

function acceptNull(format: (value: number) => Readout): (value: number | null) => Readout {
  return (value) => (value === null ? { value: '—', unit: '', text: '—' } : format(value));
}
