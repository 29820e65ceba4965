import type { Messages } from "@/lib/i18n/types";

export const visits = {
  noPayment: { en: "No payment", es: "No pagó", pt: "Não pagou" },
  noPaymentFrom: { en: "No payment from {{name}}", es: "No pagó: {{name}}", pt: "Não pagou: {{name}}" },
  why: { en: "What happened?", es: "¿Qué pasó?", pt: "O que aconteceu?" },
  problem: {
    noReason: { en: "Choose what happened.", es: "Elige qué pasó.", pt: "Escolha o que aconteceu." },
    pastDay: {
      en: "Choose today or a later day.",
      es: "Elige hoy o un día posterior.",
      pt: "Escolha hoje ou um dia depois.",
    },
    noAmount: {
      en: "Type an amount above zero.",
      es: "Escribe un monto mayor que cero.",
      pt: "Digite um valor maior que zero.",
    },
    overBalance: {
      en: "The client owes {{amount}} in all.",
      es: "El cliente debe {{amount}} en total.",
      pt: "O cliente deve {{amount}} no total.",
    },
  },
  outcome: {
    notHome: { en: "Not home", es: "No estaba", pt: "Não estava" },
    noMoney: { en: "No money", es: "Sin dinero", pt: "Sem dinheiro" },
    closed: { en: "Shop closed", es: "Local cerrado", pt: "Comércio fechado" },
    refused: { en: "Refused to pay", es: "Se negó a pagar", pt: "Recusou-se a pagar" },
    comeLater: { en: "Come back later", es: "Volver más tarde", pt: "Voltar mais tarde" },
    other: { en: "Other reason", es: "Otro motivo", pt: "Outro motivo" },
  },
  allLoans: {
    en: "This counts for each of their loans still to visit.",
    es: "Cuenta para todos sus préstamos por visitar.",
    pt: "Vale para todos os empréstimos do cliente a visitar.",
  },
  promiseSwitch: { en: "Promised to pay", es: "Prometió pagar", pt: "Prometeu pagar" },
  promiseHint: {
    en: "Puts the client on that day's route.",
    es: "Pone al cliente en la ruta de ese día.",
    pt: "Coloca o cliente na rota desse dia.",
  },
  promiseDay: { en: "Promised day", es: "Día prometido", pt: "Dia prometido" },
  promiseAmount: { en: "Promised amount", es: "Monto prometido", pt: "Valor prometido" },
  note: { en: "Note", es: "Nota", pt: "Observação" },
  save: { en: "Save visit", es: "Guardar visita", pt: "Salvar visita" },
  saved: { en: "Visit saved", es: "Visita guardada", pt: "Visita salva" },
  promisedFor: {
    en: "Promised {{amount}} for {{day}}",
    es: "Prometió {{amount}} para el {{day}}",
    pt: "Prometeu {{amount}} para {{day}}",
  },
  promisedToday: {
    en: "Promised {{amount}} for today",
    es: "Prometió {{amount}} para hoy",
    pt: "Prometeu {{amount}} para hoje",
  },
  brokePromise: {
    en: "Broke a promise for {{day}}",
    es: "Incumplió la promesa del {{day}}",
    pt: "Não cumpriu a promessa de {{day}}",
  },
  history: { en: "Visits and promises", es: "Visitas y promesas", pt: "Visitas e promessas" },
  promise: {
    pending: { en: "Awaited", es: "Pendiente", pt: "Aguardando" },
    kept: { en: "Kept", es: "Cumplida", pt: "Cumprida" },
    broken: { en: "Broken", es: "Incumplida", pt: "Não cumprida" },
    replaced: { en: "No longer applies", es: "Sin efecto", pt: "Sem efeito" },
  },
} satisfies Messages;
