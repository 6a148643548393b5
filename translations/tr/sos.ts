import type { sos as english } from '../en/sos';

export const sos: typeof english = {
  acknowledge: 'Çağrıyı aldım',
  acknowledgementUnsent: 'Onayınız henüz gönderilmedi',
  buttonHint: 'Göndermek için basılı tutun ya da etkinleştirip onaylayın',
  clear: {
    action: 'SOS çağrısını kapat',
    keep: 'Açık kalsın',
    message: 'Alarm herkes için sona erer. Yalnızca {{name}} güvendeyse kapatın.',
    title: 'SOS çağrısı kapatılsın mı?',
  },
  dismiss: 'Gördüm',
  empty: 'Açık SOS çağrısı yok',
  explanation:
    'SOS düğmesini 1,5 saniye basılı tutun ya da buradan gönderin. Sevk görevlilerinize ve operasyonunuzdaki herkese alarm gider.',
  explanationTitle: 'SOS gönderilsin mi?',
  from: 'SOS: {{name}}',
  needsHelp: 'Hemen yardıma ihtiyacı var',
  noPosition: 'Konum yok',
  open: 'Göster',
  ownStatus: {
    acknowledged: 'SOS çağrınız alındı: {{name}}',
    sent: 'SOS gönderildi, henüz yanıt yok',
    unsent: 'SOS henüz gönderilmedi',
  },
  ownTitle: 'SOS çağrınız',
  position: 'Son konum: {{age}}',
  raised: 'SOS verildi: {{age}}',
  retrying: 'Kerteriz birkaç saniyede bir yeniden deniyor. Telsizinizi de kullanın.',
  sendNow: 'Hemen SOS gönder',
  several: '{{memberCount}} personelden SOS',
  share: 'Konumumu paylaş',
  shareHint: 'Bu SOS bitene kadar kurumunuz konumunuzu görür.',
  shareHintSwitchedOff:
    'Bu işlem Ayarlar’daki konum paylaşımını da yeniden açar. Bu SOS ya da kabul ettiğiniz başka bir görev sürdükçe kurumunuz konumunuzu görür.',
  status: {
    acknowledged: '{{name}} çağrıyı aldı',
    cleared: '{{name}} çağrıyı kapattı',
    sent: 'Henüz yanıtlanmadı',
  },
  title: 'SOS',
  withdraw: {
    action: 'SOS çağrımı iptal et',
    keep: 'Hâlâ yardım istiyorum',
    message: 'Alarm herkes için sona erer. Yalnızca güvendeyseniz iptal edin.',
    title: 'SOS çağrınız iptal edilsin mi?',
  },
};
