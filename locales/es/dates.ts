import type { Messages } from '../en';

export const dates: Messages['dates'] = {
  duration: '%{hours}h %{minutes}m',
  dateRange: 'Fechas',
  chooseDates: 'Elige las fechas',
  allDates: 'Todas las fechas',
  customRange: 'Otras fechas',
  firstDay: 'Primer día',
  lastDay: 'Último día',
  applyRange: 'Ver estas fechas',
  presets: {
    today: 'Hoy',
    yesterday: 'Ayer',
    thisWeek: 'Esta semana',
    lastWeek: 'Semana pasada',
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
  },
};
