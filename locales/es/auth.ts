import type { Messages } from '../en';

export const auth: Messages['auth'] = {
  tagline: 'Todas tus tiendas bajo un mismo techo',
  email: 'Correo',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  currentPassword: 'Contraseña actual',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  signIn: 'Iniciar sesión',
  accountNeeded: 'Necesitas una cuenta de negocio.\nPide una invitación a tu empleador.',
  forgotPassword: 'Olvidé mi contraseña',
  forgotMessage:
    'Escribe el correo con el que inicias sesión y te enviaremos un enlace para elegir otra contraseña.',
  sendLink: 'Enviar enlace',
  linkSentTitle: 'Revisa tu correo',
  linkSentMessage: 'Si %{email} tiene una cuenta, el enlace va en camino.',
  joinTitle: 'Únete a %{organisationName}',
  resetTitle: 'Elige una nueva contraseña',
  choosePasswordMessage: 'Elige una contraseña de al menos 8 caracteres para %{email}.',
  existingAccountMessage:
    '%{email} ya tiene una cuenta de Awning. Escribe su contraseña para aceptar.',
  setPassword: 'Crear contraseña',
  acceptInvitation: 'Aceptar invitación',
  passwordSavedTitle: 'Se guardó tu contraseña',
  passwordSavedMessage: 'Podrás iniciar sesión con ella en cuanto un negocio te añada a su equipo.',
  linkUsedMessage:
    'Este enlace ya no funciona. Si acabas de usarlo, inicia sesión con tu nueva contraseña. Si no, pide otro en “Olvidé mi contraseña”.',
  invalidLinkTitle: 'Este enlace ya no funciona',
  requestNewLink: 'Pedir otro enlace',
};
