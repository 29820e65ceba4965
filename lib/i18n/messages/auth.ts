import type { Messages } from "@/lib/i18n/types";

export const auth = {
  strapline: { en: "Loans and collections", es: "Préstamos y cobros", pt: "Empréstimos e cobranças" },
  welcome: { en: "Welcome", es: "Te damos la bienvenida", pt: "Boas-vindas" },
  intro: {
    en: "New or returning, you need no password. We e-mail you a code.",
    es: "Tengas cuenta o no, no necesitas contraseña. Te enviamos un código por correo.",
    pt: "Com ou sem conta, você não precisa de senha. Enviamos um código por e-mail.",
  },
  signIn: { en: "Sign in", es: "Iniciar sesión", pt: "Entrar" },
  cancelled: { en: "Sign-in was cancelled.", es: "Se canceló el inicio de sesión.", pt: "A entrada foi cancelada." },
  checkMail: { en: "Check your e-mail", es: "Revisa tu correo", pt: "Confira seu e-mail" },
  sentTo: {
    en: "We sent a {{digits}}-digit code to {{email}}.",
    es: "Enviamos un código de {{digits}} dígitos a {{email}}.",
    pt: "Enviamos um código de {{digits}} dígitos para {{email}}.",
  },
  code: { en: "Code", es: "Código", pt: "Código" },
  incomplete: {
    en: "Type all {{digits}} digits.",
    es: "Escribe los {{digits}} dígitos.",
    pt: "Digite os {{digits}} dígitos.",
  },
  resend: { en: "Send a new code", es: "Enviar otro código", pt: "Enviar outro código" },
  resent: { en: "A new code is on its way", es: "Te enviamos un código nuevo", pt: "Um novo código está a caminho" },
  invitation: {
    as: {
      en: "Invites you to join as {{role}}",
      es: "Te invita a unirte como {{role}}",
      pt: "Convida você para entrar como {{role}}",
    },
    accept: { en: "Accept", es: "Aceptar", pt: "Aceitar" },
    decline: { en: "Decline", es: "Rechazar", pt: "Recusar" },
  },
  setup: {
    title: { en: "Business Setup", es: "Crea tu negocio", pt: "Crie seu negócio" },
    yourOwn: { en: "About your business", es: "Datos de tu negocio", pt: "Dados do seu negócio" },
    orYourOwn: { en: "Or start your own business", es: "O crea tu propio negocio", pt: "Ou crie seu próprio negócio" },
    nameHint: {
      en: "It goes on your receipts. You can change it later.",
      es: "Aparece en tus recibos. Puedes cambiarlo después.",
      pt: "Aparece nos seus recibos. Você pode mudar depois.",
    },
    ownerName: { en: "Your name", es: "Tu nombre", pt: "Seu nome" },
    create: { en: "Create business", es: "Crear negocio", pt: "Criar negócio" },
    joining: {
      en: "Joining a team? Ask its Owner to invite {{email}}, and the invitation will appear here.",
      es: "¿Te unes a un equipo? Pide al propietario que invite a {{email}} y la invitación aparecerá aquí.",
      pt: "Vai entrar em uma equipe? Peça ao proprietário para convidar {{email}} e o convite aparecerá aqui.",
    },
  },
} satisfies Messages;
