import type { Language } from '@congress/core/people';
import type { MailText } from '../mail/mailer';

export const ticketMail: Record<Language, (congress: string) => MailText> = {
  en: congress => ({
    subject: `Your ticket for ${congress}`,
    body: `You have a ticket for ${congress}.\n\nSign in to Conference Congress with this e-mail address to see it and to plan your agenda.`,
  }),
  fr: congress => ({
    subject: `Votre billet pour ${congress}`,
    body: `Vous avez un billet pour ${congress}.\n\nConnectez-vous à Conference Congress avec cette adresse e-mail pour le voir et préparer votre agenda.`,
  }),
  de: congress => ({
    subject: `Ihr Ticket für ${congress}`,
    body: `Sie haben ein Ticket für ${congress}.\n\nMelden Sie sich mit dieser E-Mail-Adresse bei Conference Congress an, um es zu sehen und Ihre Agenda zu planen.`,
  }),
  es: congress => ({
    subject: `Su entrada para ${congress}`,
    body: `Tiene una entrada para ${congress}.\n\nInicie sesión en Conference Congress con esta dirección de correo para verla y planificar su agenda.`,
  }),
};
