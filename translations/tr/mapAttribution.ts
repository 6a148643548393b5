import type { mapAttribution as english } from '../en/mapAttribution';

export const mapAttribution: typeof english = {
  improveMap: 'Bu haritayı iyileştir',
  openStreetMap: '© OpenStreetMap katkıcıları',
  title: 'Harita kaynakları',
};
