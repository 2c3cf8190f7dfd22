import type { Messages } from '../en';

export const tabs: Messages['tabs'] = {
  home: 'Inicio',
  today: 'Hoy',
  station: 'Estación',
  deliveries: 'Entregas',
  reports: 'Informes',
  finance: 'Finanzas',
  me: 'Yo',
  manage: 'Gestión',
};
