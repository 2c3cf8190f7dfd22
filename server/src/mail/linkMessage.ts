import { readFileSync } from 'node:fs';

import Handlebars from 'handlebars';

import type { MailMessage } from './mailer.ts';
import type { Membership } from '../modules/auth/membershipRepository.ts';

interface MessageText {
  subject: string;
  introduction: string;
  buttonLabel: string;
  footnote: string;
}

interface LinkMessageOptions {
  to: string;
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

const RESET_TEXT: MessageText = {
  subject: 'Reset your Awning password',
  introduction: 'Someone asked to reset the password of your Awning account.',
  buttonLabel: 'Choose a new password',
  footnote: "The link works once, for 1 hour. If you didn't ask for it, ignore this email.",
};

function buildInvitationText({ displayName, organisationName }: Membership): MessageText {
  return {
    subject: `Join ${organisationName} on Awning`,
    introduction: `Hi ${displayName}, ${organisationName} uses Awning for clocking in and for deliveries, and has invited you.`,
    buttonLabel: 'Accept the invitation',
    footnote: "The link works once, for 7 days. If you weren't expecting it, ignore this email.",
  };
}

export function buildLinkMessage({
  to,
  publicUrl,
  token,
  membership,
}: LinkMessageOptions): MailMessage {
  const messageText = membership ? buildInvitationText(membership) : RESET_TEXT;
  // Browsers do not send the fragment, so the token stays out of access logs.
  const variables = { ...messageText, publicUrl, token };
  return {
    to,
    subject: messageText.subject,
    text: renderText(variables),
    html: renderHtml(variables),
  };
}
