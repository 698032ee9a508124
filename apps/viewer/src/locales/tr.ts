import type { ViewerTranslations } from './en';

export const tr: ViewerTranslations = {
  title: {
    loading: 'Balon aranıyor…',
    unreachable: 'Bağlantı yok',
    stationary: 'Hareketsiz',
    lastKnown: 'Son bilinen konum',
  },
  description: {
    waiting:
      'Pilotun telefonu konumunu gönderir göndermez balon burada görünür. Bu sayfayı açık tutun.',
    unreachable:
      'Balonun konumu şu anda yüklenemiyor. Sinyalinizi kontrol edin; bu sayfa denemeye devam ediyor.',
    ended:
      'Pilot paylaşımı durdurdu veya 4 saat doldu. Konum silindi. Pilottan yeni bir bağlantı isteyin.',
  },
  status: {
    sent: '{{age}} önceki konum',
    textMessage: 'SMS',
  },
  notice: {
    textMessage: 'Bu konum SMS ile geldi ve sabittir. Daha yeni bir canlı konum onun yerini alır.',
    textMessageAfterEnd: 'Canlı paylaşım sona erdi. Bu konum SMS ile geldi ve güncellenmeyecek.',
    poorAccuracy: 'Pilotun GPS sinyali zayıf. Konum doğruluğu {{accuracy}}.',
  },
  readout: {
    time: 'Saat',
    accuracy: 'GPS',
  },
  action: {
    navigate: 'Yol tarifi',
    openInApp: 'Uygulamada aç',
    retry: 'Yeniden dene',
    reload: 'Yeniden yükle',
    copy: 'Koordinatları kopyala',
    copied: 'Koordinatlar kopyalandı',
  },
  footnote: {
    expiry: 'Downwind ile paylaşıldı · bitiş {{time}}',
    privacy: 'Downwind · Hesap yok, takip yok',
  },
  map: {
    label: 'Harita',
    balloon: 'Balon',
    driftingBalloon: 'Balon, tahmini sürüklenme {{direction}} yönünde {{speed}}',
    recenter: 'Balonu takip et',
    zoomIn: 'Yakınlaştır',
    zoomOut: 'Uzaklaştır',
    noWebGl: 'Bu tarayıcı haritayı çizemiyor. Konum güncellenir ve yol tarifi çalışır.',
    downloadFailed: 'Harita yüklenemedi. Konum güncellenir ve yol tarifi çalışır.',
  },
};
