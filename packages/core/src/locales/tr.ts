import type { CoreTranslations } from './en';

export const tr: CoreTranslations = {
  unit: {
    meter: 'm',
    kilometer: 'km',
    foot: 'ft',
    kilometersPerHour: 'km/sa',
    knot: 'kt',
    metersPerSecond: 'm/sn',
    feetPerMinute: 'ft/dk',
    second: 'sn',
    minute: 'dk',
    hour: 'sa',
  },
  compass: {
    n: 'K',
    ne: 'KD',
    e: 'D',
    se: 'GD',
    s: 'G',
    sw: 'GB',
    w: 'B',
    nw: 'KB',
  },
  direction: {
    n: 'kuzey',
    ne: 'kuzeydoğu',
    e: 'doğu',
    se: 'güneydoğu',
    s: 'güney',
    sw: 'güneybatı',
    w: 'batı',
    nw: 'kuzeybatı',
  },
  age: {
    ago: '{{age}} önce',
    updated: '{{age}} önce güncellendi',
  },
  share: {
    live: 'Canlı',
    stale: 'Güncel değil',
    noRecentUpdate: 'Güncel konum yok',
    waiting: 'İlk konum bekleniyor',
    reconnecting: 'Yeniden bağlanıyor…',
    ended: 'Paylaşım sona erdi',
    textMessagePosition: 'SMS ile gelen konum',
  },
  balloon: {
    flying: 'Uçuyor',
    landed: 'İndi',
    battery: 'Pil\u00A0%{{percent}}',
    lastSeenMoving: 'En son {{age}} önce, {{speed}} hızla {{direction}} yönünde giderken görüldü',
  },
  readout: {
    altitude: 'İrtifa',
    speed: 'Hız',
    track: 'Rota',
  },
  drift: {
    estimate: 'Tahmini sürüklenme',
    minutes: 'tahmini {{minutes}}\u00A0dk',
  },
  invalidText: {
    empty: 'Önce bir bağlantı veya koordinat yapıştırın.',
    tooLong: 'Bu metin çok uzun. Yalnızca bağlantıyı veya koordinatları yapıştırın.',
    malformedLink: 'Bu paylaşım sona erdi',
    multipleShares: 'Bu metinde birden fazla balonun bağlantısı var. Yalnızca birini yapıştırın.',
    ambiguousCoordinates:
      'Bu koordinatlar belirsiz. 49.856, 8.8135 veya N49.856 E8.8135 gibi tek bir çift yazın.',
    coordinatesOutOfRange:
      'Bu koordinatlar aralık dışında. Önce en fazla 90 olan enlem, sonra en fazla 180 olan boylam gelir.',
    unrecognized: 'Bu metinde Downwind bağlantısı veya koordinat yok.',
  },
};
