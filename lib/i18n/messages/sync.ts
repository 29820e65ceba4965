import type { Messages } from "@/lib/i18n/types";

export const sync = {
  title: { en: "Sync", es: "Sincronización", pt: "Sincronização" },
  now: { en: "Sync now", es: "Sincronizar ahora", pt: "Sincronizar agora" },
  last: { en: "Last sync: {{when}}", es: "Última sincronización: {{when}}", pt: "Última sincronização: {{when}}" },
  never: { en: "Not synced yet", es: "Aún sin sincronizar", pt: "Ainda não sincronizou" },
  state: {
    synced: { en: "Up to date", es: "Al día", pt: "Em dia" },
    syncing: { en: "Syncing", es: "Sincronizando", pt: "Sincronizando" },
    offline: { en: "No connection", es: "Sin conexión", pt: "Sem conexão" },
    maintenance: { en: "Server under maintenance", es: "Servidor en mantenimiento", pt: "Servidor em manutenção" },
    failing: { en: "The server is not answering", es: "El servidor no responde", pt: "O servidor não responde" },
    storageFull: { en: "This device is full", es: "El dispositivo está lleno", pt: "O aparelho está cheio" },
  },
  hint: {
    synced: { en: "Nothing is waiting to be sent.", es: "No hay nada por enviar.", pt: "Não há nada a enviar." },
    syncing: {
      en: "You can keep working meanwhile.",
      es: "Puedes seguir trabajando mientras tanto.",
      pt: "Você pode continuar trabalhando.",
    },
    offline: {
      en: "Keep working. What you save stays on this device and goes up by itself when the signal returns.",
      es: "Sigue trabajando. Lo que guardes queda en este dispositivo y sube solo cuando vuelva la señal.",
      pt: "Continue trabalhando. O que você salvar fica neste aparelho e sobe sozinho quando o sinal voltar.",
    },
    maintenance: {
      en: "What is waiting is safe, and goes up when maintenance ends.",
      es: "Lo pendiente está a salvo y sube cuando termine el mantenimiento.",
      pt: "O que está pendente está seguro e sobe quando a manutenção terminar.",
    },
    failing: {
      en: "Nothing is lost. Ronda keeps trying by itself.",
      es: "No se pierde nada. Ronda sigue intentando por su cuenta.",
      pt: "Nada se perde. O Ronda continua tentando sozinho.",
    },
    storageFull: {
      en: "Free up some space so that the team's changes can come in.",
      es: "Libera espacio para que puedan llegar los cambios del equipo.",
      pt: "Libere espaço para que as alterações da equipe possam chegar.",
    },
  },
  clock: {
    title: {
      en: "This device's clock is wrong",
      es: "El reloj del dispositivo está mal",
      pt: "O relógio do aparelho está errado",
    },
    ahead: {
      en: "It is {{gap}} ahead. Turn on automatic date and time, so that receipts carry the right day.",
      es: "Va {{gap}} adelantado. Activa la fecha y hora automáticas para que los recibos lleven el día correcto.",
      pt: "Está {{gap}} adiantado. Ative a data e a hora automáticas para que os recibos saiam com o dia certo.",
    },
    behind: {
      en: "It is {{gap}} behind. Turn on automatic date and time, so that receipts carry the right day.",
      es: "Va {{gap}} atrasado. Activa la fecha y hora automáticas para que los recibos lleven el día correcto.",
      pt: "Está {{gap}} atrasado. Ative a data e a hora automáticas para que os recibos saiam com o dia certo.",
    },
    minutes: { en: "{{number}} minutes", es: "{{number}} minutos", pt: "{{number}} minutos" },
    hours: { en: "{{number}} hours", es: "{{number}} horas", pt: "{{number}} horas" },
    days: { en: "{{number}} days", es: "{{number}} días", pt: "{{number}} dias" },
  },
  waiting: { en: "Waiting to be sent", es: "Por enviar", pt: "A enviar" },
  pictures_one: {
    en: "{{count}} picture is waiting to be sent.",
    es: "Falta enviar {{count}} imagen.",
    pt: "Falta enviar {{count}} imagem.",
  },
  pictures_other: {
    en: "{{count}} pictures are waiting to be sent.",
    es: "Falta enviar {{count}} imágenes.",
    pt: "Falta enviar {{count}} imagens.",
  },
  rejected: { en: "Not accepted", es: "No aceptados", pt: "Não aceitas" },
  held: {
    en: "Held for the Owner to decide",
    es: "Retenido para que decida el Propietario",
    pt: "Retida para o Proprietário decidir",
  },
  retryAll: { en: "Try all again", es: "Reintentar todos", pt: "Tentar todas de novo" },
  forgetAll: { en: "Remove all", es: "Quitar todos", pt: "Remover todas" },
  forgetTitle_one: {
    en: "Remove this change from the list?",
    es: "¿Quitar este cambio de la lista?",
    pt: "Remover esta alteração da lista?",
  },
  forgetTitle_other: {
    en: "Remove {{count}} changes from the list?",
    es: "¿Quitar {{count}} cambios de la lista?",
    pt: "Remover {{count}} alterações da lista?",
  },
  forgetMessage: {
    en: "What was not accepted is not in the book, and cannot be tried again once removed.",
    es: "Lo que no se aceptó no está en la cartera y, una vez quitado, no se puede reintentar.",
    pt: "O que não foi aceito não está na carteira e, depois de removido, não pode ser reenviado.",
  },
  signOut: {
    title: { en: "Sign out?", es: "¿Cerrar sesión?", pt: "Sair da conta?" },
    confirm: { en: "Sign out", es: "Cerrar sesión", pt: "Sair" },
    message: {
      en: "The book is removed from this device. It comes back when you sign in again, which needs a connection.",
      es: "La cartera se borra de este dispositivo. Vuelve cuando inicies sesión otra vez, para lo que necesitas conexión.",
      pt: "A carteira é apagada deste aparelho. Ela volta quando você entrar de novo, o que exige conexão.",
    },
    unsent_one: {
      en: "{{count}} change has not been sent",
      es: "Falta enviar {{count}} cambio",
      pt: "Falta enviar {{count}} alteração",
    },
    unsent_other: {
      en: "{{count}} changes have not been sent",
      es: "Falta enviar {{count}} cambios",
      pt: "Falta enviar {{count}} alterações",
    },
    kept: {
      en: "Unsent changes stay on this device, encrypted. Nobody sees them until you sign in here again.",
      es: "Lo no enviado queda cifrado en este dispositivo. Nadie lo verá hasta que vuelvas a iniciar sesión aquí.",
      pt: "O que não foi enviado fica criptografado neste aparelho. Ninguém o verá até você entrar aqui de novo.",
    },
  },
} satisfies Messages;
