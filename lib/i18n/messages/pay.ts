import type { Messages } from "@/lib/i18n/types";

export const pay = {
  title: { en: "Quick Pay", es: "Pago rápido", pt: "Pagamento rápido" },
  nextDue: { en: "Next due", es: "Próxima cuota", pt: "Próxima parcela" },
  offer: {
    due: { en: "Pay due", es: "Pagar lo debido", pt: "Pagar o devido" },
    one: { en: "One instalment", es: "Una cuota", pt: "Uma parcela" },
    next: { en: "Next instalment", es: "Próxima cuota", pt: "Próxima parcela" },
    lower: { en: "Lower the principal", es: "Abonar a capital", pt: "Amortizar o capital" },
    other: { en: "Another amount", es: "Otro monto", pt: "Outro valor" },
    interest: { en: "Interest only", es: "Solo interés", pt: "Só os juros" },
    payoff: { en: "Pay off", es: "Liquidar", pt: "Quitar" },
  },
  surplus: {
    label: {
      en: "The {{amount}} above what is due",
      es: "Los {{amount}} por encima de lo debido",
      pt: "Os {{amount}} acima do devido",
    },
    principal: { en: "Lower the principal", es: "Abonar a capital", pt: "Amortizar o capital" },
    instalments: { en: "Next instalment", es: "Próxima cuota", pt: "Próxima parcela" },
  },
  more: { en: "More options", es: "Más opciones", pt: "Mais opções" },
  moreHint: {
    en: "Several instalments, pay off, transfer, signature",
    es: "Varias cuotas, liquidar, transferencia, firma",
    pt: "Várias parcelas, quitar, transferência, assinatura",
  },
  count: { en: "Instalments", es: "Cuotas", pt: "Parcelas" },
  allocation: {
    label: { en: "Apply to", es: "Aplicar a", pt: "Aplicar em" },
    both: { en: "Both", es: "Ambos", pt: "Ambos" },
    interest_first: { en: "Interest first", es: "Primero interés", pt: "Juros primeiro" },
    principal_only: { en: "Principal only", es: "Solo capital", pt: "Só o capital" },
  },
  paidOn: { en: "Payment date", es: "Fecha del pago", pt: "Data do pagamento" },
  takenBy: { en: "Taken by", es: "Recibido por", pt: "Recebido por" },
  signature: { en: "Client's signature", es: "Firma del cliente", pt: "Assinatura do cliente" },
  renew: { en: "Renew this loan", es: "Renovar este préstamo", pt: "Renovar este empréstimo" },
  choose: {
    en: "Choose what the client pays.",
    es: "Elige lo que paga el cliente.",
    pt: "Escolha o que o cliente paga.",
  },
  typeAmount: {
    en: "Type the amount that the client pays.",
    es: "Escribe el monto que paga el cliente.",
    pt: "Digite o valor que o cliente paga.",
  },
  checkAmount: { en: "Correct the amount above.", es: "Corrige el monto de arriba.", pt: "Corrija o valor acima." },
  confirm: { en: "Confirm {{amount}}", es: "Confirmar {{amount}}", pt: "Confirmar {{amount}}" },
  instalments: {
    one: { en: "instalment {{first}}", es: "la cuota {{first}}", pt: "a parcela {{first}}" },
    two: {
      en: "instalments {{first}} and {{last}}",
      es: "las cuotas {{first}} y {{last}}",
      pt: "as parcelas {{first}} e {{last}}",
    },
    many: {
      en: "instalments {{first}} to {{last}}",
      es: "las cuotas {{first}} a {{last}}",
      pt: "as parcelas {{first}} a {{last}}",
    },
  },
  effect: {
    closes: { en: "Pays off the loan.", es: "Liquida el préstamo.", pt: "Quita o empréstimo." },
    closesAbovePayoff: {
      en: "Pays off the loan. “Pay off” would cost {{amount}} less.",
      es: "Liquida el préstamo. Con “Liquidar” costaría {{amount}} menos.",
      pt: "Quita o empréstimo. Com “Quitar” custaria {{amount}} a menos.",
    },
    whole: { en: "Pays {{whole}}", es: "Paga {{whole}}", pt: "Paga {{whole}}" },
    wholeAndPart: {
      en: "Pays {{whole}} and part of {{part}}",
      es: "Paga {{whole}} y parte de {{part}}",
      pt: "Paga {{whole}} e, em parte, {{part}}",
    },
    part: {
      some: { en: "Pays part of {{part}}", es: "Paga parte de {{part}}", pt: "Paga em parte {{part}}" },
      interest: {
        en: "Pays only interest, on {{part}}",
        es: "Paga solo interés de {{part}}",
        pt: "Paga só juros, sobre {{part}}",
      },
      principal: {
        en: "Pays only principal, on {{part}}",
        es: "Paga solo capital de {{part}}",
        pt: "Paga só capital, sobre {{part}}",
      },
    },
    charges: {
      en: "{{amount}} goes to late charges",
      es: "{{amount}} va a cargos por mora",
      pt: "{{amount}} vai para encargos por atraso",
    },
    extra: {
      en: "{{amount}} lowers the principal",
      es: "{{amount}} se abona a capital",
      pt: "{{amount}} amortiza o capital",
    },
    later: {
      en: "later instalments fall to {{amount}}",
      es: "las cuotas siguientes bajan a {{amount}}",
      pt: "as parcelas seguintes caem para {{amount}}",
    },
    stillDue: { en: "{{amount}} is still due", es: "quedan {{amount}} por cobrar", pt: "ficam {{amount}} a cobrar" },
  },
  refused: {
    nothing: {
      en: "The amount must be more than zero.",
      es: "El monto debe ser mayor que cero.",
      pt: "O valor deve ser maior que zero.",
    },
    tooMuch: {
      en: "That is more than the client owes. The most you can take is {{amount}}.",
      es: "Es más de lo que debe el cliente. Lo máximo que puedes recibir es {{amount}}.",
      pt: "É mais do que o cliente deve. O máximo que você pode receber é {{amount}}.",
    },
    overPrincipal: {
      en: "That is more than the principal left. The most you can take is {{amount}}.",
      es: "Es más que el capital pendiente. Lo máximo que puedes recibir es {{amount}}.",
      pt: "É mais do que o capital em aberto. O máximo que você pode receber é {{amount}}.",
    },
    noRoom: {
      en: "Nothing is left to pay this way on that date.",
      es: "No queda nada por pagar de esta forma en esa fecha.",
      pt: "Não resta nada a pagar dessa forma nessa data.",
    },
  },
  ended: {
    paid: {
      en: "This loan is paid. There is nothing left to collect.",
      es: "Este préstamo está pagado. No queda nada por cobrar.",
      pt: "Este empréstimo está quitado. Não há mais nada a cobrar.",
    },
    cancelled: {
      en: "This loan was cancelled, so it takes no payments.",
      es: "Este préstamo se canceló y no recibe pagos.",
      pt: "Este empréstimo foi cancelado e não recebe pagamentos.",
    },
    gone: {
      en: "This loan is no longer in your book.",
      es: "Este préstamo ya no está en tu cartera.",
      pt: "Este empréstimo não está mais na sua carteira.",
    },
  },
  loan: {
    en: "Loan of {{amount}} · {{day}}",
    es: "Préstamo de {{amount}} · {{day}}",
    pt: "Empréstimo de {{amount}} · {{day}}",
  },
  charges: {
    en: "{{amount}} of late charges",
    es: "{{amount}} de cargos por mora",
    pt: "{{amount}} de encargos por atraso",
  },
} satisfies Messages;
