import type { Messages } from '../en';

export const home: Messages['home'] = {
  profitThisWeek: 'Ganancia de esta semana',
  needsAttention: 'Por revisar',
  allClear: { title: 'Todo al día', hint: 'Turnos, entregas y ventas en orden' },
  staleOpenShift: '%{name} sigue en turno',
  staleClosedShift: '%{name} hizo un turno muy largo',
  correctionRequest: '%{name} pidió una corrección',
  missedShiftRequest: '%{name} avisó de un turno sin marcar',
  submittedDelivery: 'Entrega %{number} por verificar',
  submittedDeliveries: { one: '1 entrega por verificar', other: '%{count} entregas por verificar' },
  discrepancy: 'Entrega %{number} con discrepancia',
  moreDiscrepancies: {
    one: '1 entrega más con discrepancia',
    other: '%{count} entregas más con discrepancia',
  },
  lastSevenDays: 'En los últimos 7 días',
  linesShort: { one: '1 línea incompleta', other: '%{count} líneas incompletas' },
  linesFlagged: { one: '1 línea señalada', other: '%{count} líneas señaladas' },
  stores: 'Tiendas',
  inNow: { zero: 'Nadie en turno', one: '1 en turno', other: '%{count} en turno' },
  toVerify: { one: '1 por verificar', other: '%{count} por verificar' },
  setup: {
    title: 'Te damos la bienvenida a Awning',
    message: 'Completa estos pasos y aquí verás tu ganancia, tu equipo y tus tiendas.',
    progress: '%{doneCount} de %{stepCount} completados',
    heading: 'Configura tu negocio',
    hasStore: { title: 'Añade una tienda', hint: 'Su nombre, dirección y zona horaria' },
    hasTeamMember: {
      title: 'Invita a tu equipo',
      hint: 'Recibirán un correo para crear su contraseña',
    },
    hasShift: {
      title: 'Recibe la primera entrada',
      hint: 'Muestra el código para que lo escaneen',
    },
    hasFinanceEntry: {
      title: 'Registra las ventas de un día',
      hint: 'Los salarios se descuentan solos',
    },
  },
};
