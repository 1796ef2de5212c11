import type { Language } from "../../common/language";
import { CODE_LIFETIME_MINUTES } from "../credentials";

interface AccessMessages {
  codeSubject: string;
  formatCodeText(code: string): string;
  formatInvitationSubject(companyName: string): string;
  formatInvitationText(companyName: string, url: string): string;
}

export const ACCESS_MESSAGES: Record<Language, AccessMessages> = {
  en: {
    codeSubject: "Your Bielora code",
    formatCodeText: (code) =>
      `Your Bielora code is ${code}. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    formatInvitationSubject: (companyName) => `Join ${companyName} on Bielora`,
    formatInvitationText: (companyName, url) =>
      `${companyName} has invited you to its team on Bielora.\n\nTo join, sign in with a code sent to this address, in the app or here:\n${url}`,
  },
  pt: {
    codeSubject: "O seu código Bielora",
    formatCodeText: (code) =>
      `O seu código Bielora é ${code}. É válido durante ${CODE_LIFETIME_MINUTES} minutos. Não o partilhe com ninguém.`,
    formatInvitationSubject: (companyName) => `Junte-se a ${companyName} no Bielora`,
    formatInvitationText: (companyName, url) =>
      `${companyName} enviou-lhe um convite para a sua equipa no Bielora.\n\nPara aceitar, inicie sessão com um código enviado para este endereço, na aplicação ou aqui:\n${url}`,
  },
  es: {
    codeSubject: "Su código de Bielora",
    formatCodeText: (code) =>
      `Su código de Bielora es ${code}. Es válido durante ${CODE_LIFETIME_MINUTES} minutos. No lo comparta con nadie.`,
    formatInvitationSubject: (companyName) => `Únase a ${companyName} en Bielora`,
    formatInvitationText: (companyName, url) =>
      `${companyName} le ha invitado a su equipo en Bielora.\n\nPara unirse, inicie sesión con un código enviado a esta dirección, en la aplicación o aquí:\n${url}`,
  },
  fr: {
    codeSubject: "Votre code Bielora",
    formatCodeText: (code) =>
      `Votre code Bielora est ${code}. Il est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le communiquez à personne.`,
    formatInvitationSubject: (companyName) => `Rejoignez ${companyName} sur Bielora`,
    formatInvitationText: (companyName, url) =>
      `${companyName} vous invite à rejoindre son équipe sur Bielora.\n\nPour accepter, connectez-vous avec un code envoyé à cette adresse, dans l’application ou ici :\n${url}`,
  },
  de: {
    codeSubject: "Ihr Bielora-Code",
    formatCodeText: (code) =>
      `Ihr Bielora-Code lautet ${code}. Er gilt ${CODE_LIFETIME_MINUTES} Minuten. Geben Sie ihn nicht weiter.`,
    formatInvitationSubject: (companyName) => `Einladung von ${companyName} zu Bielora`,
    formatInvitationText: (companyName, url) =>
      `${companyName} hat Sie in das Team auf Bielora eingeladen.\n\nMelden Sie sich zum Beitreten mit einem Code an diese Adresse an, in der App oder hier:\n${url}`,
  },
  it: {
    codeSubject: "Il tuo codice Bielora",
    formatCodeText: (code) =>
      `Il tuo codice Bielora è ${code}. È valido per ${CODE_LIFETIME_MINUTES} minuti. Non condividerlo con nessuno.`,
    formatInvitationSubject: (companyName) => `Unisciti a ${companyName} su Bielora`,
    formatInvitationText: (companyName, url) =>
      `${companyName} ti ha invitato nel suo team su Bielora.\n\nPer unirti, accedi con un codice inviato a questo indirizzo, nell’app o qui:\n${url}`,
  },
};
