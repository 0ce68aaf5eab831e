import type { Language } from '@congress/core/people';
import type { MailText } from '../mail/mailer';
import { CODE_MINUTES } from './codes';

export const codeMail: Record<Language, (code: string) => MailText> = {
  en: code => ({
    subject: 'Your sign-in code',
    body: `Your code for Conference Congress is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this mail.`,
  }),
  fr: code => ({
    subject: 'Votre code de connexion',
    body: `Votre code pour Conference Congress est ${code}.\n\nIl est valable une fois, pendant ${CODE_MINUTES} minutes. Si vous ne l'avez pas demandé, ignorez ce message.`,
  }),
  de: code => ({
    subject: 'Ihr Anmeldecode',
    body: `Ihr Code für Conference Congress lautet ${code}.\n\nEr gilt einmal und ${CODE_MINUTES} Minuten lang. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
  }),
  es: code => ({
    subject: 'Su código de acceso',
    body: `Su código para Conference Congress es ${code}.\n\nSirve una sola vez, durante ${CODE_MINUTES} minutos. Si no lo ha solicitado, ignore este mensaje.`,
  }),
};
