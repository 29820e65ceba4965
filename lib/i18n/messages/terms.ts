import type { Messages } from "@/lib/i18n/types";

export const terms = {
  client: { en: "Client", es: "Cliente", pt: "Cliente" },
  loan: { en: "Loan", es: "Préstamo", pt: "Empréstimo" },
  area: { en: "Area", es: "Zona", pt: "Área" },
  collector: { en: "Collector", es: "Cobrador", pt: "Cobrador" },
  principal: { en: "Principal", es: "Capital", pt: "Capital" },
  interest: { en: "Interest", es: "Interés", pt: "Juros" },
  balance: { en: "Balance", es: "Saldo", pt: "Saldo" },
  total: { en: "Total", es: "Total", pt: "Total" },
  amount: { en: "Amount", es: "Monto", pt: "Valor" },
  date: { en: "Date", es: "Fecha", pt: "Data" },
  name: { en: "Name", es: "Nombre", pt: "Nome" },
  phone: { en: "Phone", es: "Teléfono", pt: "Telefone" },
  email: { en: "E-mail", es: "Correo electrónico", pt: "E-mail" },
  notes: { en: "Notes", es: "Notas", pt: "Observações" },
  reason: { en: "Reason", es: "Motivo", pt: "Motivo" },
  instalment: { en: "Instalment", es: "Cuota", pt: "Parcela" },
  noArea: { en: "No area", es: "Sin zona", pt: "Sem área" },
} satisfies Messages;

export const role = {
  owner: { en: "Owner", es: "Propietario", pt: "Proprietário" },
  collector: { en: "Collector", es: "Cobrador", pt: "Cobrador" },
  viewer: { en: "Finance viewer", es: "Consulta financiera", pt: "Consulta financeira" },
} satisfies Messages;

export const status = {
  active: { en: "Active", es: "Activo", pt: "Ativo" },
  overdue: { en: "Overdue", es: "En mora", pt: "Em atraso" },
  paid: { en: "Paid", es: "Pagado", pt: "Quitado" },
  cancelled: { en: "Cancelled", es: "Cancelado", pt: "Cancelado" },
} satisfies Messages;

export const instalmentStatus = {
  pending: { en: "Pending", es: "Pendiente", pt: "Pendente" },
  partial: { en: "Partial", es: "Parcial", pt: "Parcial" },
  paid: { en: "Paid", es: "Pagada", pt: "Paga" },
  overdue: { en: "Overdue", es: "Vencida", pt: "Vencida" },
} satisfies Messages;
