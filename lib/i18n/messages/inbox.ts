import type { Messages } from "@/lib/i18n/types";

export const inbox = {
  title: { en: "Inbox", es: "Avisos", pt: "Avisos" },
  reminders: { en: "Reminders", es: "Recordatorios", pt: "Lembretes" },
  messages: { en: "Messages", es: "Mensajes", pt: "Mensagens" },
  unread: { en: "New", es: "Nuevo", pt: "Novo" },
  markAllRead: { en: "Mark all as read", es: "Marcar todo como leído", pt: "Marcar tudo como lido" },
  none: {
    reminders: { en: "Nothing falls due soon", es: "Nada vence pronto", pt: "Nada vence em breve" },
    messages: { en: "No messages", es: "No hay mensajes", pt: "Nenhuma mensagem" },
  },
  noneHint: {
    reminders: {
      en: "An instalment appears here before it falls due. The Owner sets how many days before in Settings.",
      es: "Cada cuota aparece aquí antes de vencer. El Propietario elige cuántos días antes en Ajustes.",
      pt: "Cada parcela aparece aqui antes de vencer. O Proprietário escolhe quantos dias antes nas Configurações.",
    },
    messages: {
      en: "Decisions, rejected changes and news about the plan arrive here.",
      es: "Aquí llegan las decisiones, los cambios rechazados y las novedades del plan.",
      pt: "Aqui chegam as decisões, as alterações rejeitadas e as novidades do plano.",
    },
  },
  permission: {
    canAsk: {
      en: "Get one notification each morning with what is coming due.",
      es: "Recibe una notificación cada mañana con lo que está por vencer.",
      pt: "Receba uma notificação toda manhã com o que está para vencer.",
    },
    denied: {
      en: "Notifications are blocked in this device's settings, so reminders appear only here.",
      es: "Las notificaciones están bloqueadas en este dispositivo, así que los recordatorios solo aparecen aquí.",
      pt: "As notificações estão bloqueadas neste aparelho, então os lembretes só aparecem aqui.",
    },
    turnOn: { en: "Turn on notifications", es: "Activar notificaciones", pt: "Ativar notificações" },
  },
  when: {
    today: { en: "today", es: "hoy", pt: "hoje" },
    tomorrow: { en: "tomorrow", es: "mañana", pt: "amanhã" },
    later: { en: "on {{day}}", es: "el {{day}}", pt: "em {{day}}" },
  },
  reminder: {
    en: "No. {{seq}}, due {{when}}",
    es: "N.º {{seq}}, vence {{when}}",
    pt: "Nº {{seq}}, vence {{when}}",
  },
  digest_one: {
    en: "{{count}} instalment is due {{when}}.",
    es: "{{count}} cuota vence {{when}}.",
    pt: "{{count}} parcela vence {{when}}.",
  },
  digest_other: {
    en: "{{count}} instalments are due {{when}}.",
    es: "{{count}} cuotas vencen {{when}}.",
    pt: "{{count}} parcelas vencem {{when}}.",
  },
  remind: { en: "Remind {{name}} by chat", es: "Recordar a {{name}} por chat", pt: "Lembrar {{name}} por mensagem" },
  draft: {
    en: "Hello {{client}}, this is a reminder from {{business}}: your instalment {{seq}}, of {{amount}}, is due {{when}}.",
    es: "Hola, {{client}}. {{business}} te recuerda que tu cuota {{seq}}, de {{amount}}, vence {{when}}.",
    pt: "Olá, {{client}}. {{business}} lembra que sua parcela {{seq}}, de {{amount}}, vence {{when}}.",
  },
  draftArrears: {
    en: "There is also {{amount}} overdue.",
    es: "Además hay {{amount}} en mora.",
    pt: "Há também {{amount}} em atraso.",
  },
  notice: {
    changeRejected: {
      title: { en: "A change was rejected", es: "Se rechazó un cambio", pt: "Uma alteração foi rejeitada" },
      body: {
        en: "{{reason}} Tap to see the change.",
        es: "{{reason}} Toca para ver el cambio.",
        pt: "{{reason}} Toque para ver a alteração.",
      },
    },
    changeHeld: {
      title: {
        en: "A change needs your decision",
        es: "Un cambio espera tu decisión",
        pt: "Uma alteração aguarda sua decisão",
      },
      body: {
        en: "Something that {{name}} saved could not be applied. Accept or dismiss it.",
        es: "No se pudo aplicar algo que guardó {{name}}. Acéptalo o descártalo.",
        pt: "Não foi possível aplicar algo que {{name}} salvou. Aceite ou descarte.",
      },
    },
    heldAccepted: {
      title: { en: "Your change was accepted", es: "Tu cambio fue aceptado", pt: "Sua alteração foi aceita" },
      body: {
        en: "{{name}} accepted it, and it is now in the book.",
        es: "{{name}} lo aceptó y ya está en la cartera.",
        pt: "{{name}} aceitou, e ela já está na carteira.",
      },
    },
    heldDismissed: {
      title: { en: "Your change was dismissed", es: "Tu cambio fue descartado", pt: "Sua alteração foi descartada" },
      body: {
        en: "{{name}} dismissed it, so it counts in no total.",
        es: "{{name}} lo descartó, así que no cuenta en ningún total.",
        pt: "{{name}} descartou, então ela não entra em nenhum total.",
      },
    },
    voidRequested: {
      title: {
        en: "A payment may be a mistake",
        es: "Un pago puede ser un error",
        pt: "Um pagamento pode ser um engano",
      },
      body: {
        en: "{{name}} asks you to void it.",
        es: "{{name}} te pide anularlo.",
        pt: "{{name}} pede que você o estorne.",
      },
    },
    paymentVoided: {
      title: { en: "Payment voided", es: "Pago anulado", pt: "Pagamento estornado" },
      body: {
        en: "{{name}} voided a payment that you took.",
        es: "{{name}} anuló un pago que recibiste.",
        pt: "{{name}} estornou um pagamento que você recebeu.",
      },
    },
    voidDeclined: {
      title: { en: "The payment stands", es: "El pago se mantiene", pt: "O pagamento foi mantido" },
      body: {
        en: "{{name}} kept the payment that you marked as a mistake.",
        es: "{{name}} mantuvo el pago que marcaste como error.",
        pt: "{{name}} manteve o pagamento que você marcou como engano.",
      },
    },
    futureDate: {
      title: {
        en: "A payment had a future date",
        es: "Un pago tenía fecha futura",
        pt: "Um pagamento tinha data futura",
      },
      body: {
        en: "The phone of {{name}} dated it {{day}}. It counts on the day it arrived: have that phone's clock checked.",
        es: "El teléfono de {{name}} lo fechó el {{day}}. Cuenta el día en que llegó: pide revisar ese reloj.",
        pt: "O celular de {{name}} o datou de {{day}}. Ele conta no dia em que chegou: peça para conferir esse relógio.",
      },
    },
    cashConfirmed: {
      title: { en: "Hand-in confirmed", es: "Entrega confirmada", pt: "Entrega confirmada" },
      body: {
        en: "{{name}} received your cash of {{day}}.",
        es: "{{name}} recibió tu caja del {{day}}.",
        pt: "{{name}} recebeu seu caixa de {{day}}.",
      },
    },
    premiumLapsing: {
      title: { en: "Premium ends soon", es: "Premium termina pronto", pt: "O Premium termina em breve" },
      body: {
        en: "It runs until {{day}}. Unless it renews by itself, renew it to keep adding clients and loans with no limit.",
        es: "Dura hasta el {{day}}. Si no se renueva solo, renuévalo para seguir agregando clientes y préstamos sin límite.",
        pt: "Vale até {{day}}. Se não renovar sozinho, renove para continuar adicionando clientes e empréstimos sem limite.",
      },
    },
  },
} satisfies Messages;
