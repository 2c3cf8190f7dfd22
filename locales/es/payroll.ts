import type { Messages } from '../en';

export const payroll: Messages['payroll'] = {
  title: 'Nómina',
  grossPay: 'Pago bruto',
  hours: 'Horas',
  decimalHours: 'Horas decimales',
  minutes: 'Minutos',
  people: 'Personas',
  byPerson: 'Por persona',
  byStore: 'Por tienda',
  timeAtRate: '%{duration} a %{rate}/h',
  seeShifts: 'Ver turnos',
  exportPayroll: 'Exportar nómina',
  status: {
    inProgress: 'En curso',
    unresolved: 'Por resolver',
    ready: 'Listo para cerrar',
    partlyClosed: 'Cerrado en parte',
    closed: 'Cerrado',
  },
  notices: {
    inProgress: 'Estas fechas aún no terminan. Podrás cerrarlas después del %{date}.',
    unresolved: {
      one: 'Resuelve 1 asunto antes de cerrar estas fechas.',
      other: 'Resuelve %{count} asuntos antes de cerrar estas fechas.',
    },
    partlyClosed: 'Parte de estas fechas está en el periodo de pago cerrado %{dates}.',
    closed: 'Estos salarios están bloqueados. Para cambiarlos, reabre el periodo de pago.',
  },
  checklist: {
    title: 'Revisa antes de pagar',
    openShift: 'Sigue en turno',
    attentionShift: 'Turno muy largo',
    pendingRequest: 'Solicitud de corrección',
    zeroRate: 'Sin tarifa',
    zeroRateDetail: '%{duration} sin pagar, desde el %{date}',
  },
  close: {
    action: 'Cerrar periodo',
    title: '¿Cerrar %{dates}?',
    message:
      'El pago bruto quedará bloqueado en %{amount}. No podrás cambiar los turnos ni las tarifas de estas fechas sin reabrir el periodo.',
    zeroRateMessage:
      'Algunas horas no tienen tarifa y quedarán sin pagar. El pago bruto quedará bloqueado en %{amount} hasta que reabras el periodo.',
    submit: 'Cerrar y bloquear',
    done: 'Periodo de pago cerrado',
  },
  periods: {
    title: 'Periodos de pago',
    open: 'Periodos de pago',
    status: { closed: 'Cerrado', reopened: 'Reabierto' },
    explanation:
      'Los salarios de un periodo cerrado no pueden cambiar. Aquí queda cada cierre y reapertura.',
    closedBy: 'Cerrado por %{name}',
    reopenedBy: 'Reabierto por %{name}',
    viewPayroll: 'Ver nómina',
    reviewPayroll: 'Revisar nómina',
    reviewNext: 'Revisar %{dates}',
    emptyTitle: 'Aún no hay periodos de pago',
    emptyMessage:
      'El día de pago, revisa la nómina y cierra sus fechas para que lo que pagaste no cambie.',
  },
  reopen: {
    action: 'Reabrir',
    warning:
      'Los turnos y las tarifas de estas fechas podrán cambiar, así que los salarios podrían no coincidir con lo que pagaste.',
    submit: 'Reabrir periodo',
    done: 'Periodo de pago reabierto',
  },
};
