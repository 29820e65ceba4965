import type { Messages } from "@/lib/i18n/types";

export const decisions = {
  title: { en: "Decisions", es: "Decisiones", pt: "Decisões" },
  empty: { en: "Nothing needs a decision", es: "No hay nada por decidir", pt: "Nada para decidir" },
  emptyHint: {
    en: "Mistakes that collectors report, held changes, likely duplicates, credit and cash to confirm show here.",
    es: "Aquí aparecen los errores que reportan los cobradores, los cambios retenidos, los posibles duplicados, los saldos a favor y las cajas por confirmar.",
    pt: "Aqui aparecem os enganos informados pelos cobradores, as alterações retidas, as possíveis duplicidades, os créditos e os caixas a confirmar.",
  },
  openLoan: { en: "Open loan", es: "Ver préstamo", pt: "Ver empréstimo" },
  kind: {
    held: { en: "Held change", es: "Cambio retenido", pt: "Alteração retida" },
    close: { en: "Cash to confirm", es: "Caja por confirmar", pt: "Caixa a confirmar" },
    voidRequest: { en: "Marked as a mistake", es: "Marcado como error", pt: "Marcado como engano" },
    duplicate: { en: "Likely duplicate", es: "Posible duplicado", pt: "Possível duplicidade" },
    credit: { en: "Credit owed to the client", es: "Saldo a favor del cliente", pt: "Crédito do cliente" },
    loanEdited: {
      en: "Paid on an edited loan",
      es: "Pago en un préstamo editado",
      pt: "Pagamento em empréstimo editado",
    },
    loanDeleted: {
      en: "Paid on a deleted loan",
      es: "Pago en un préstamo eliminado",
      pt: "Pagamento em empréstimo excluído",
    },
    loanCancelled: {
      en: "Paid on a cancelled loan",
      es: "Pago en un préstamo cancelado",
      pt: "Pagamento em empréstimo cancelado",
    },
    futureDate: { en: "Dated in the future", es: "Con fecha futura", pt: "Com data futura" },
  },
  why: {
    voidRequest: {
      en: "The collector asks you to void it: “{{reason}}”",
      es: "El cobrador te pide anularlo: “{{reason}}”",
      pt: "O cobrador pede o estorno: “{{reason}}”",
    },
    duplicate: {
      en: "Two phones recorded the same amount on the same day. If it is one payment, void the other.",
      es: "Dos teléfonos registraron el mismo monto el mismo día. Si es un solo pago, anula el otro.",
      pt: "Dois celulares registraram o mesmo valor no mesmo dia. Se for um só pagamento, estorne o outro.",
    },
    credit: {
      en: "The client paid {{amount}} more than they owed. Hand it back, or void a payment that never happened.",
      es: "El cliente pagó {{amount}} de más. Devuélvelo, o anula un pago que no ocurrió.",
      pt: "O cliente pagou {{amount}} a mais. Devolva, ou estorne um pagamento que não aconteceu.",
    },
    loanEdited: {
      en: "The loan's terms changed before this payment arrived, so the client's receipt shows the old ones.",
      es: "Las condiciones cambiaron antes de que llegara este pago, así que el recibo del cliente muestra las anteriores.",
      pt: "As condições mudaram antes de este pagamento chegar, então o recibo do cliente mostra as antigas.",
    },
    loanDeleted: {
      en: "The loan had been deleted, and came back with this payment.",
      es: "El préstamo estaba eliminado y volvió con este pago.",
      pt: "O empréstimo tinha sido excluído e voltou com este pagamento.",
    },
    loanCancelled: {
      en: "The loan was cancelled before this payment arrived.",
      es: "El préstamo se canceló antes de que llegara este pago.",
      pt: "O empréstimo foi cancelado antes de este pagamento chegar.",
    },
    futureDate: {
      en: "The phone's clock was ahead, so the payment counts on the day it arrived.",
      es: "El reloj del teléfono iba adelantado, así que el pago cuenta el día en que llegó.",
      pt: "O relógio do celular estava adiantado, então o pagamento conta no dia em que chegou.",
    },
  },
  keep: { en: "Keep payment", es: "Mantener pago", pt: "Manter pagamento" },
  keepAll: { en: "They are separate payments", es: "Son pagos distintos", pt: "São pagamentos diferentes" },
  void: { en: "Void", es: "Anular", pt: "Estornar" },
  voidReceipt: {
    en: "Void payment {{number}}",
    es: "Anular el pago {{number}}",
    pt: "Estornar o pagamento {{number}}",
  },
  refund: { en: "Refund {{amount}}", es: "Devolver {{amount}}", pt: "Devolver {{amount}}" },
  held: {
    accept: { en: "Accept", es: "Aceptar", pt: "Aceitar" },
    dismiss: { en: "Dismiss", es: "Descartar", pt: "Descartar" },
    loanLost: {
      en: "Its loan is missing too. If that does not come back, enter the loan and the payment again, and dismiss this.",
      es: "También falta su préstamo. Si no vuelve, registra de nuevo el préstamo y el pago, y descarta este.",
      pt: "O empréstimo também está faltando. Se não voltar, cadastre de novo o empréstimo e o pagamento, e descarte este.",
    },
    dismissTitle: { en: "Dismiss this change?", es: "¿Descartar este cambio?", pt: "Descartar esta alteração?" },
    dismissMessage: {
      en: "It stays out of the book and out of the day's cash for good, and {{name}} is told.",
      es: "Queda fuera de la cartera y de la caja del día para siempre, y se le avisa a {{name}}.",
      pt: "Ela fica de vez fora da carteira e do caixa do dia, e {{name}} recebe um aviso.",
    },
    because: {
      memberInactive: {
        en: "It arrived after {{name}} was deactivated.",
        es: "Llegó después de desactivar a {{name}}.",
        pt: "Chegou depois da desativação de {{name}}.",
      },
      outsideYourAreas: {
        en: "The client was no longer in the areas of {{name}}.",
        es: "El cliente ya no estaba en las zonas de {{name}}.",
        pt: "O cliente já não estava nas áreas de {{name}}.",
      },
      overLendingLimit: {
        en: "It is above the lending limit of {{name}}.",
        es: "Supera el límite para prestar de {{name}}.",
        pt: "Passa do limite para emprestar de {{name}}.",
      },
      notAllowed: {
        en: "{{name}} was not allowed to do this when it arrived.",
        es: "{{name}} no tenía permiso para esto cuando llegó.",
        pt: "{{name}} não tinha permissão para isso quando chegou.",
      },
      missing: {
        en: "Its client or loan is not in the book. If that is held too, accepting this lets both in.",
        es: "Su cliente o préstamo no está en la cartera. Si también está retenido, al aceptar entran ambos.",
        pt: "O cliente ou o empréstimo não está na carteira. Se também estiver retido, aceitar libera os dois.",
      },
    },
  },
  round: {
    title: {
      en: "{{number}} payments taken by {{name}} are held",
      es: "Hay {{number}} pagos retenidos que cobró {{name}}",
      pt: "Há {{number}} pagamentos retidos que {{name}} recebeu",
    },
    total: {
      en: "{{amount}} is not in the book yet.",
      es: "Son {{amount}} que aún no están en la cartera.",
      pt: "São {{amount}} que ainda não estão na carteira.",
    },
    effect: {
      en: "{{amount}} goes into the book, each payment on its own loan and day.",
      es: "Entran {{amount}} a la cartera, cada pago en su préstamo y su día.",
      pt: "Entram {{amount}} na carteira, cada pagamento no seu empréstimo e no seu dia.",
    },
    accept: { en: "Accept all", es: "Aceptar todos", pt: "Aceitar todos" },
  },
  close: {
    counted: { en: "Counted", es: "Contado", pt: "Contado" },
    open: { en: "Check and confirm", es: "Revisar y confirmar", pt: "Conferir e confirmar" },
  },
  voidPayment: { en: "Void payment", es: "Anular pago", pt: "Estornar pagamento" },
} satisfies Messages;
