import type { Language } from '@congress/core/people';
import type { MeetingStatus } from '@congress/core/social/meetings';

interface MeetingWords {
  subject: Record<MeetingStatus, string>;
  person: string;
  when: string;
  where: string;
  note: string;
  next: string;
}

export const MEETING_WORDS: Record<Language, MeetingWords> = {
  en: {
    subject: {
      pending: 'Meeting request',
      accepted: 'Meeting accepted',
      declined: 'Meeting declined',
      cancelled: 'Meeting cancelled',
    },
    person: 'With:',
    when: 'When:',
    where: 'Where:',
    note: 'Note:',
    next: 'Open Meetings in Conference Congress to see and answer your requests.',
  },
  fr: {
    subject: {
      pending: 'Demande de rendez-vous',
      accepted: 'Rendez-vous accepté',
      declined: 'Rendez-vous refusé',
      cancelled: 'Rendez-vous annulé',
    },
    person: 'Avec :',
    when: 'Quand :',
    where: 'Où :',
    note: 'Note :',
    next: 'Ouvrez Rendez-vous dans Conference Congress pour voir vos demandes et y répondre.',
  },
  de: {
    subject: {
      pending: 'Anfrage für ein Treffen',
      accepted: 'Treffen zugesagt',
      declined: 'Treffen abgelehnt',
      cancelled: 'Treffen abgesagt',
    },
    person: 'Mit:',
    when: 'Wann:',
    where: 'Wo:',
    note: 'Notiz:',
    next: 'Öffnen Sie „Treffen“ in Conference Congress, um Ihre Anfragen zu sehen und zu beantworten.',
  },
  es: {
    subject: {
      pending: 'Solicitud de reunión',
      accepted: 'Reunión aceptada',
      declined: 'Reunión rechazada',
      cancelled: 'Reunión cancelada',
    },
    person: 'Con:',
    when: 'Cuándo:',
    where: 'Dónde:',
    note: 'Nota:',
    next: 'Abra Reuniones en Conference Congress para ver sus solicitudes y responderlas.',
  },
};
