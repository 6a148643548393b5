import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  backup_request_cancelled: 'Bu destek talebi iptal edildi.',
  device_storage: 'Bu cihaza kaydedilemedi. Yer açıp tekrar deneyin.',
  email_taken: 'Bu e-posta adresiyle kayıtlı bir hesap zaten var.',
  engagement_closed: 'Bu görevlendirme zaten yanıtlandı veya sona erdi.',
  forbidden: 'Bu işlem için yetkiniz yok.',
  id_taken: 'Bu kayıt başka bir kayıtla çakışıyor. Yeniden oluşturun.',
  internal_error: 'Sunucuda bir sorun oluştu. Tekrar deneyin.',
  invalid_input: 'Bazı bilgiler geçersiz. Kontrol edip tekrar deneyin.',
  invalid_photo: 'Bir fotoğraf bozuk veya eksik.',
  last_admin: 'Kurumda en az bir yönetici olmalı. Önce başka birini yönetici yapın.',
  layer_duplicate_columns:
    'Dosyada birden fazla enlem veya boylam sütunu var. Her birinden yalnızca birini bırakın.',
  layer_empty: 'Dosyada gösterilebilecek nokta, çizgi veya alan yok.',
  layer_malformed: 'Dosya bozuk veya içeriği uzantısıyla uyuşmuyor. Yeniden dışa aktarın.',
  layer_missing_columns:
    'Koordinat sütunları bulunamadı. Sütun başlıklarını “enlem” ve “boylam” yapın.',
  layer_not_utf8:
    'Dosya UTF-8 olarak kaydedilmediği için harfleri bozuk görünür. UTF-8 olarak yeniden kaydedin; Excel’de “CSV UTF-8” türünü seçin.',
  layer_too_many_features: 'Dosyada 50.000’den fazla şekil var. Daha küçük dosyalara bölün.',
  layer_unsupported_crs:
    'Dosya başka bir koordinat sistemi kullanıyor. WGS 84 (EPSG:4326) olarak dışa aktarın.',
  layer_unsupported_format: 'GPX, KML, KMZ, GeoJSON veya CSV dosyası seçin.',
  mail_unavailable:
    'Sunucu şu anda e-posta gönderemiyor. Daha sonra deneyin veya yöneticinize başvurun.',
  tls_required: 'Bu bağlantı şifreli değil. https:// ile başlayan adresi kullanın.',
  wrong_password: 'Mevcut şifre hatalı.',
  wrong_sign_in_code:
    'Bu kod yanlış veya artık geçerli değil. Kontrol edin ya da yeni kod isteyin.',
  member_inactive: 'Hesabınız etkin değil. Yöneticinize başvurun.',
  member_status_conflict: 'Bu üyenin durumu bu arada değişti.',
  member_unavailable: 'Bu üye görevlendirilemiyor. Başka birini seçin.',
  no_connection: 'Bağlantı yok',
  not_found: 'Bu kayda artık ulaşılamıyor.',
  operation_closed: 'Bu operasyon kapatıldı.',
  payload_too_large: 'Bu içerik gönderilemeyecek kadar büyük.',
  rate_limited: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.',
  status_backward: 'Görev bu adımı zaten geçti.',
  status_outdated: 'Görevin daha yeni bir durumu var.',
  storage_unavailable: 'Sunucu şu anda kayıt yapamıyor. Birazdan tekrar deneyin.',
  task_finished: 'Bu görev zaten sona erdi.',
  task_not_accepted: 'Görevin önce kabul edilmesi gerekiyor.',
  task_not_declined: 'Yalnızca reddedilen bir görev listeden kaldırılabilir.',
  task_reassigned: 'Bu görev zaten başka birine verildi.',
  unauthenticated: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  unknown_organization_code: 'Kurum kodu bulunamadı. Kodu yöneticinizle teyit edin.',
  wrong_credentials: 'E-posta veya şifre hatalı.',
};
