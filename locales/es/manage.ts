import type { Messages } from '../en';

export const manage: Messages['manage'] = {
  sections: {
    business: 'Negocio',
    hours: 'Horas y pagos',
    clock: 'Entradas y salidas',
  },
  stores: { title: 'Tiendas', hint: 'Direcciones, etiquetas y quioscos' },
  team: { title: 'Equipo', hint: 'Invitaciones, roles y tarifas' },
  shifts: { title: 'Turnos', hint: 'Añade, corrige o termina un turno' },
  corrections: { title: 'Solicitudes', hint: 'Horas que tu equipo pidió corregir' },
  payroll: { title: 'Nómina', hint: 'Pago bruto y periodos de pago' },
  station: { title: 'Estación', hint: 'Muestra el código de una tienda' },
  myClock: { title: 'Mis horas', hint: 'Tus turnos y tu historial' },
};
