import type { taskDetail as english } from '../en/taskDetail';

export const taskDetail: typeof english = {
  byRoad: 'karayoluyla {{distance}}',
  cancel: {
    action: 'Görevi iptal et',
    dismiss: 'Vazgeç',
    message: '“{{title}}” görevi sona erecek. Bu işlem geri alınamaz.',
    title: 'Görev iptal edilsin mi?',
  },
  endReason: {
    left: 'Görevli ayrıldı',
    offer_withdrawn: 'Çağrı geri çekildi',
    operation_closed: 'Operasyon kapatıldı',
    suspended: 'Görevlinin hesabı askıya alındı',
    task_cancelled: 'Sevk görevlisi iptal etti',
  },
  leave: {
    action: 'Görevden ayrıl',
    dismiss: 'Görevde kal',
    message:
      '“{{title}}” iptal edilecek ve sevk görevlileri ayrıldığınızı görecek. Bu işlem geri alınamaz.',
    title: 'Görevden ayrılıyor musunuz?',
  },
  noEta: {
    sharing_off: 'Tahmini varış yok: konum paylaşımı kapalı',
    unknown: 'Henüz tahmini varış yok',
  },
  operation: 'Operasyon',
  radio: {
    action: 'Telsizle gelen durumu kaydet',
    hint: 'Duyduğunuz durumu seçin. Kaydı sizin girdiğiniz görünecek. Bu işlem geri alınamaz.',
    status: 'Durum',
  },
  reassign: 'Yeniden ata',
  reassignedFrom: 'Önceki görevli',
  reassignedTo: 'Yeni görevli',
  skipped: 'Atlandı',
  stalePosition: 'Güncel değil: son konum {{age}}',
  straightLine: 'kuş uçuşu {{distance}}',
  timeline: 'Durum geçmişi',
  timelineOffered: 'Görev verildi',
  title: 'Görev',
};
