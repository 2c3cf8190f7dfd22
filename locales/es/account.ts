import type { Messages } from '../en';

export const account: Messages['account'] = {
  heading: 'Cuenta',
  changePassword: 'Cambiar contraseña',
  changePasswordHint: 'Cierra la sesión en tus otros dispositivos',
  changePasswordTitle: 'Cambiar contraseña',
  passwordRules:
    'Usa al menos 8 caracteres. Tu sesión seguirá abierta aquí y se cerrará en tus otros dispositivos.',
  savePassword: 'Guardar contraseña',
  passwordChanged: 'Contraseña cambiada',
  switchBusiness: 'Cambiar de negocio',
  businessCount: { one: 'Perteneces a 1 negocio', other: 'Perteneces a %{count} negocios' },
  switching: 'Abriendo…',
  switched: 'Ahora estás en %{organisationName}',
};
