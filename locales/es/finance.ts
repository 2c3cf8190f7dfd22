import type { Messages } from '../en';

export const finance: Messages['finance'] = {
  figures: {
    sales: 'Ventas',
    expenses: 'Gastos',
    wages: 'Salarios',
    cashFlow: 'Flujo de caja',
    profit: 'Ganancia',
  },
  profitSoFar: 'Ganancia hasta hoy',
  wageShare: 'Salarios / ventas',
  wageShareSummary: 'Salarios: %{percent} de ventas',
  noSales: 'Sin ventas registradas',
  percent: '%{value}%',
  compact: { thousands: '%{value}k', millions: '%{value}M', billions: '%{value} mil M' },

  rangeTypes: { day: 'Día', week: 'Semana', month: 'Mes', custom: 'Otro' },
  previousRange: 'Periodo anterior',
  nextRange: 'Periodo siguiente',
  change: {
    day: '%{change} vs. día anterior',
    week: '%{change} vs. semana anterior',
    month: '%{change} vs. mes anterior',
    custom: '%{change} vs. periodo anterior',
  },

  formulasTitle: 'Cómo se calcula',
  comparedDates: 'Los cambios comparan %{dates} con %{previousDates}',
  noComparison: 'Los cambios aparecen al terminar el primer día',
  formulas: {
    sales: 'Las ventas que registraste',
    expenses: 'Los gastos que registraste',
    cashFlow: 'Ventas − gastos',
    wages: 'Horas trabajadas × tarifa por hora',
    profit: 'Ventas − gastos − salarios',
    wageShare: 'Salarios ÷ ventas',
  },
  weeklySplit:
    'Un movimiento semanal cuenta un séptimo por cada día que cubre, salvo en la vista por día.',

  excludedWeeklyEntries: {
    zero: 'La vista por día omite los movimientos semanales.',
    one: 'La vista por día omite 1 movimiento semanal. Abre la semana para incluirlo.',
    other: 'La vista por día omite %{count} movimientos semanales. Abre la semana para incluirlos.',
  },
  excludedOpenShifts: {
    one: 'Los salarios omiten 1 turno abierto.',
    other: 'Los salarios omiten %{count} turnos abiertos.',
  },
  needsAttentionShifts: {
    one: 'Los salarios incluyen 1 turno por revisar.',
    other: 'Los salarios incluyen %{count} turnos por revisar.',
  },

  chartTitles: { day: 'Por día', week: 'Por semana', month: 'Por mes', store: 'En este día' },
  byStore: 'Por tienda',
  storeCashFlow: 'Flujo de caja %{amount}',
  seeAllWages: 'Ver las %{count} personas',
  seeAllEntries: 'Ver todos los movimientos',
  wagesByPerson: 'Por persona',
  ofSales: 'De las ventas',
  noWagesTitle: 'No hay salarios en estas fechas',
  noWagesMessage: 'Los salarios aparecen aquí cuando el equipo marca salida.',

  entries: 'Movimientos',
  kindFilters: { all: 'Todos', sale: 'Ventas', expense: 'Gastos' },
  noEntriesTitles: {
    all: 'No hay movimientos en estas fechas',
    sale: 'No hay ventas en estas fechas',
    expense: 'No hay gastos en estas fechas',
  },
  noEntriesMessage: 'Añade ventas y gastos para ver tu flujo de caja y tu ganancia.',
  partOfAmount: 'de %{amount}',
  notCounted: 'No cuenta',

  addEntry: 'Añadir movimiento',
  kinds: { sale: 'Venta', expense: 'Gasto' },
  kindHints: {
    sale: 'De una tienda, por día o semana',
    expense: 'Mercancía, alquiler, facturas y más',
  },
  newEntryTitle: 'Nuevo movimiento',
  editEntryTitle: 'Editar movimiento',
  kind: 'Tipo de movimiento',
  amount: 'Importe',
  category: 'Categoría',
  categoryPlaceholder: 'Elige una o escribe otra',
  period: 'Periodo',
  periods: { day: 'Un día', week: 'Una semana' },
  periodStarts: { day: 'Fecha', week: 'Semana del' },
  weekCoverage: 'Cubre %{dates}, un séptimo cada día.',
  defaultCategories: {
    takings: 'Caja',
    stock: 'Mercancía',
    rent: 'Alquiler',
    utilities: 'Servicios',
    supplies: 'Materiales',
  },
  wageKeywords: 'salario,salarios,sueldo,sueldos,nómina,nóminas,nomina,nominas',
  wagesHint:
    'Los salarios ya se descuentan a partir de los turnos. Registra solo los pagos que ningún turno cubra, o contarán dos veces.',
  overlap: {
    day: '%{storeName} ya tiene un movimiento diario de %{category} por %{amount} (%{dates}). Contarán los dos.',
    week: '%{storeName} ya tiene un movimiento semanal de %{category} por %{amount} (%{dates}). Contarán los dos.',
  },
  overlapsAtStore:
    '%{storeName} ya tiene %{count} movimientos de %{category} en estas fechas. Contarán todos.',
  overlapsAtStores:
    'Estas tiendas ya tienen %{count} movimientos de %{category} en este día. Contarán todos.',
  amountRequired: 'Escribe un importe.',
  amountTooLarge: 'Escribe un importe menor que diez mil millones.',
  categoryRequired: 'Elige o escribe una categoría.',
  storeRequired: 'Elige una tienda.',
  saveEntry: { sale: 'Guardar venta', expense: 'Guardar gasto' },
  entrySaved: { sale: 'Venta de %{amount} guardada', expense: 'Gasto de %{amount} guardado' },
  deleteEntry: 'Eliminar movimiento',
  deleteTitle: '¿Eliminar este movimiento?',
  deleteMessage:
    '%{category} por %{amount} en %{storeName} dejará de contar en tus cifras. No se puede deshacer.',
  delete: 'Eliminar',
  entryDeleted: 'Movimiento eliminado',

  dailySales: {
    title: 'Ventas del día',
    option: 'Ventas de un día',
    hint: 'Todas tus tiendas a la vez',
    amounts: 'Ventas de cada tienda',
    placeholder: 'Importe en %{currencySign}',
    help: 'Deja una tienda en blanco para omitirla. Escribe 0 si estuvo cerrada.',
    entered: 'Registrado: %{amount}',
    coveredByWeek: 'Registrado para la semana',
    amountRequired: 'Escribe las ventas de al menos una tienda.',
    total: 'Total %{amount}',
    save: 'Guardar ventas',
    saved: { one: 'Ventas de 1 tienda guardadas', other: 'Ventas de %{count} tiendas guardadas' },
  },
};
