import type { rollCalls as english } from '../en/rollCalls';

export const rollCalls: typeof english = {
  audienceHint:
    'Yoklama, bir operasyonu veya görevlerinden birini kabul etmiş ve ayrılmamış herkese gider.',
  chooseOperation: 'Yoklama alınacak operasyona dokunun.',
  closeWarning: {
    missing: 'Yoklamayı yanıtlamayan: {{names}}',
    sos: 'SOS çağrısı hâlâ açık: {{names}}',
  },
  empty: 'Devam eden yoklama yok',
  ended: 'Sona erdi',
  evacuationPushTitle: 'Bölgeyi terk edin, sonra yoklamayı yanıtlayın',
  lastContact: 'Son irtibat {{age}}',
  lastPosition: 'Son konum {{age}}\n{{coordinates}}',
  missingNames: 'Yanıt yok: {{names}}',
  nobodyAsked: 'Yoklamaya katılacak kimse yoktu',
  noContact: 'Son irtibat bilinmiyor',
  noOperation: 'Açık operasyon yok',
  noPosition: 'Henüz konum yok',
  notSharing: 'Konum paylaşmıyor',
  progress: '{{okCount}}/{{totalCount}} kişi iyi',
  prompt: {
    evacuationHint: 'Tahliye emri verildi. Bölgeden çıkınca “İyiyim” yanıtını verin.',
    hint: '“Yardım istiyorum” kurumunuzda SOS çağrısı başlatır. Acil çağrı numaralarını aramaz.',
    needHelp: 'Yardım istiyorum',
    ok: 'İyiyim',
    postpone: 'Henüz çıkmadım',
    title: 'Yoklama: İyi misiniz?',
  },
  radio: {
    action: 'Telsiz yanıtını kaydet',
    hint: 'Yanıt sizin adınızla kaydedilir. “Yardım istiyor” bu kişi için SOS çağrısı başlatır.',
    ok: 'Durumu iyi',
    recordedBy: 'Telsizle, kaydeden: {{name}}',
    title: '{{name}} ne yanıt verdi?',
  },
  restart: {
    action: 'Yeni yoklama',
    message: 'Bu yoklamanın yerini alır ve herkesin yeniden yanıt vermesi gerekir.',
    title: 'Yeni yoklama başlatılsın mı?',
  },
  start: 'Yoklama başlat',
  states: { missing: 'Yanıt yok', needsHelp: 'Yardım istiyor', ok: 'İyi' },
  title: 'Yoklama',
  toolHint: 'Operasyondaki herkese durumunu sorun',
  unsent: 'Yoklama henüz gönderilmedi, kimseye sorulmadı.',
};
