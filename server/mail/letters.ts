import type { Language } from "@/shared/primitives";
import type { Role } from "@/shared/records";
import type { Letter } from "./mailer";

// Letters are plain text, so whatever a business calls itself stays text.

export function codeLetter(language: Language, code: string, minutes: number): Letter {
  return {
    en: {
      subject: `${code} is your Ronda sign-in code`,
      text: `Your Ronda sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. Do not share it with anyone.\nIf you did not ask for it, you can ignore this message.\n`,
    },
    es: {
      subject: `${code} es tu código para entrar a Ronda`,
      text: `Tu código para entrar a Ronda es ${code}\n\nSirve una sola vez, durante ${minutes} minutos. No lo compartas con nadie.\nSi no lo pediste, puedes ignorar este mensaje.\n`,
    },
    pt: {
      subject: `${code} é o seu código para entrar no Ronda`,
      text: `Seu código para entrar no Ronda é ${code}\n\nEle vale uma única vez, por ${minutes} minutos. Não o compartilhe com ninguém.\nSe você não o pediu, pode ignorar esta mensagem.\n`,
    },
  }[language];
}

const ROLE_NAMES: Record<Language, Record<Role, string>> = {
  en: { owner: "as an owner", collector: "as a collector", viewer: "as a finance viewer" },
  es: { owner: "como propietario", collector: "como cobrador", viewer: "con acceso de consulta financiera" },
  pt: { owner: "como proprietário", collector: "como cobrador", viewer: "com acesso de consulta financeira" },
};

interface Invitation {
  business: string;
  name: string;
  email: string;
  role: Role;
  appUrl?: string;
}

export function invitationLetter(language: Language, { business, name, email, role, appUrl }: Invitation): Letter {
  const roleName = ROLE_NAMES[language][role];
  const link = appUrl ? `\n${appUrl}\n` : "";
  return {
    en: {
      subject: `${business} invited you to Ronda`,
      text: `Hello, ${name}.\n\n${business} invited you to join its team on Ronda ${roleName}.\n\nOpen Ronda, sign in with ${email} and accept the invitation.\n${link}\nIf you do not know this business, you can ignore this message.\n`,
    },
    es: {
      subject: `${business} te invitó a Ronda`,
      text: `Hola, ${name}:\n\n${business} te invitó a unirte a su equipo en Ronda ${roleName}.\n\nAbre Ronda, entra con ${email} y acepta la invitación.\n${link}\nSi no conoces este negocio, puedes ignorar este mensaje.\n`,
    },
    pt: {
      subject: `${business} convidou você para o Ronda`,
      text: `Olá, ${name}.\n\n${business} convidou você para fazer parte da equipe no Ronda ${roleName}.\n\nAbra o Ronda, entre com ${email} e aceite o convite.\n${link}\nSe você não conhece este negócio, pode ignorar esta mensagem.\n`,
    },
  }[language];
}
