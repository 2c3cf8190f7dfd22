import { readFileSync } from 'node:fs';

import Handlebars from 'handlebars';

import type { Language } from '../domain/language.ts';
import type { Membership } from '../modules/auth/membershipRepository.ts';

import type { MailMessage } from './mailer.ts';
import { TEXTS_BY_LANGUAGE } from './messageTexts.ts';

interface LinkMessageOptions {
  to: string;
  language: Language;
  publicUrl: string;
  token: string;
  /** The invited membership; omitted for a password reset. */
  membership?: Membership;
}

function readTemplate(fileName: string): string {
  return readFileSync(new URL(`../../templates/${fileName}`, import.meta.url), 'utf8');
}

const renderHtml = Handlebars.compile(readTemplate('link.html.hbs'));
const renderText = Handlebars.compile(readTemplate('link.txt.hbs'), { noEscape: true });

export function buildLinkMessage({
  to,
  language,
  publicUrl,
  token,
  membership,
}: LinkMessageOptions): MailMessage {
  const { resetText, buildInvitationText } = TEXTS_BY_LANGUAGE[language];
  const messageText = membership ? buildInvitationText(membership) : resetText;
  // Browsers do not send the fragment, so the token stays out of access logs.
  const variables = { ...messageText, language, publicUrl, token };
  return {
    to,
    subject: messageText.subject,
    text: renderText(variables),
    html: renderHtml(variables),
  };
}
