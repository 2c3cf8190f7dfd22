import type { Messages } from '../en';

export const reports: Messages['reports'] = {
  report: 'Informe',
  names: { attendance: 'Asistencia', deliveries: 'Entregas', payroll: 'Nómina' },
  toConfirm: 'Por confirmar',
  deliveryTotal: 'Total',
  confirmedBy: 'Confirmado por %{name}',
  showAll: 'Ver todo',
  showRange: { thisMonth: 'Ver este mes', lastMonth: 'Ver el mes pasado' },
  empty: {
    attendance: {
      title: 'No hay turnos en estas fechas',
      message: 'Los turnos aparecen aquí cuando el equipo marca entrada.',
    },
    deliveries: {
      title: 'No hay entregas en estas fechas',
      message: 'Las entregas aparecen aquí una vez enviadas.',
    },
    payroll: {
      title: 'No hay horas por pagar',
      message: 'Nadie terminó un turno en estas fechas.',
    },
  },
  allConfirmedTitle: 'Nada por confirmar',
  allConfirmedMessage: 'Todos los turnos terminados en estas fechas están confirmados.',
  noStatusMatchTitle: 'Ninguna con este estado',
  noStatusMatchMessage: 'Todas las entregas de estas fechas tienen otro estado.',
  export: {
    title: 'Exportar CSV',
    downloading: 'Descargando…',
    ready: { one: '1 fila lista', other: '%{rowCount} filas listas' },
    kilobytes: '%{size} KB',
    megabytes: '%{size} MB',
    share: 'Compartir archivo',
    interrupted:
      'La descarga no terminó y no se creó el archivo. Revisa tu conexión e inténtalo de nuevo.',
    shareFailed:
      'No se pudo compartir el archivo. Revisa que tu teléfono tenga espacio e inténtalo de nuevo.',
  },
};
