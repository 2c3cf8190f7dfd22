import type { Language } from '../domain/language.ts';
import type { Membership } from '../modules/auth/membershipRepository.ts';

interface MessageText {
  subject: string;
  introduction: string;
  buttonLabel: string;
  footnote: string;
}

interface LanguageTexts {
  resetText: MessageText;
  buildInvitationText: (membership: Membership) => MessageText;
}

export const TEXTS_BY_LANGUAGE: Record<Language, LanguageTexts> = {
  en: {
    resetText: {
      subject: 'Reset your Awning password',
      introduction: 'Someone asked to reset the password of your Awning account.',
      buttonLabel: 'Choose a new password',
      footnote: "The link works once, for 1 hour. If you didn't ask for it, ignore this email.",
    },
    buildInvitationText: ({ displayName, organisationName }) => ({
      subject: `Join ${organisationName} on Awning`,
      introduction: `Hi ${displayName}, ${organisationName} uses Awning for clocking in and for deliveries, and has invited you.`,
      buttonLabel: 'Accept the invitation',
      footnote: "The link works once, for 7 days. If you weren't expecting it, ignore this email.",
    }),
  },
  es: {
    resetText: {
      subject: 'Restablece tu contraseña de Awning',
      introduction: 'Alguien pidió restablecer la contraseña de tu cuenta de Awning.',
      buttonLabel: 'Elegir una nueva contraseña',
      footnote:
        'El enlace sirve una sola vez y caduca en 1 hora. Si no lo pediste, ignora este correo.',
    },
    buildInvitationText: ({ displayName, organisationName }) => ({
      subject: `Únete a ${organisationName} en Awning`,
      introduction: `Hola, ${displayName}. ${organisationName} usa Awning para marcar turnos y registrar entregas, y te invitó a su equipo.`,
      buttonLabel: 'Aceptar la invitación',
      footnote:
        'El enlace sirve una sola vez y caduca en 7 días. Si no lo esperabas, ignora este correo.',
    }),
  },
};
