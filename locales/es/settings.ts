import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Ajustes',
  appearance: 'Apariencia',
  appearances: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  language: 'Idioma',
  languages: { system: 'Sistema', en: 'English', es: 'Español' },
  business: 'Negocio',
  businessName: 'Nombre del negocio',
  businessNameRequired: 'Escribe un nombre para el negocio.',
  businessNameHint:
    'Tu equipo lo ve en la app, en las invitaciones y en las etiquetas de las tiendas.',
  renameBusiness: 'Cambia el nombre del negocio',
  weekStart: 'Primer día de la semana',
  weekStartHint: 'Define “Esta semana” en horas, informes y finanzas para todos.',
  weekdays: {
    monday: 'Lunes',
    tuesday: 'Martes',
    wednesday: 'Miércoles',
    thursday: 'Jueves',
    friday: 'Viernes',
    saturday: 'Sábado',
    sunday: 'Domingo',
  },
  saving: 'Guardando…',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitarás tu correo y tu contraseña para volver a iniciar sesión.',
  signOutWhileClockedIn: 'Sigues en turno. Cerrar sesión no marca tu salida.',
  privacy: 'Awning no muestra anuncios ni te rastrea.',
};
