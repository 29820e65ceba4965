import type { Messages } from "@/lib/i18n/types";

export const plan = {
  title: { en: "Plan", es: "Plan", pt: "Plano" },
  free: { en: "Free", es: "Gratis", pt: "Grátis" },
  premium: { en: "Premium", es: "Premium", pt: "Premium" },
  upgrade: { en: "Upgrade to Premium", es: "Pásate a Premium", pt: "Mude para o Premium" },
  reason: {
    clientLimit: {
      en: "The free plan holds {{clients}} clients. Premium makes room for all of them.",
      es: "El plan gratis admite {{clients}} clientes. Con Premium caben todos.",
      pt: "O plano grátis comporta {{clients}} clientes. No Premium cabem todos.",
    },
    loanLimit: {
      en: "The free plan holds {{loans}} active loans. Premium makes room for all of them.",
      es: "El plan gratis admite {{loans}} préstamos activos. Con Premium caben todos.",
      pt: "O plano grátis comporta {{loans}} empréstimos ativos. No Premium cabem todos.",
    },
    csv: {
      en: "CSV export is part of Premium.",
      es: "Exportar a CSV es parte de Premium.",
      pt: "Exportar em CSV faz parte do Premium.",
    },
    receiptTemplate: {
      en: "Custom receipts are part of Premium.",
      es: "Los recibos personalizados son parte de Premium.",
      pt: "Os recibos personalizados fazem parte do Premium.",
    },
    premiumOnly: {
      en: "Premium covers the whole business, and everyone on its team.",
      es: "Premium cubre todo el negocio y a todo su equipo.",
      pt: "O Premium vale para todo o negócio e toda a equipe.",
    },
  },
  benefit: {
    unlimited: {
      en: "Unlimited clients and loans",
      es: "Clientes y préstamos sin límite",
      pt: "Clientes e empréstimos sem limite",
    },
    csv: {
      en: "CSV files for your spreadsheet",
      es: "Archivos CSV para tu hoja de cálculo",
      pt: "Arquivos CSV para sua planilha",
    },
    receipts: {
      en: "Receipts in your own words",
      es: "Recibos con tus propios textos",
      pt: "Recibos com seus próprios textos",
    },
    noAds: { en: "No ads", es: "Sin anuncios", pt: "Sem anúncios" },
  },
  neverLimited: {
    en: "Taking payments is never limited, on any plan.",
    es: "Registrar pagos no tiene límite en ningún plan.",
    pt: "Registrar pagamentos não tem limite em nenhum plano.",
  },
  price: { en: "{{price}} a month", es: "{{price}} al mes", pt: "{{price}} por mês" },
  buy: { en: "Get Premium", es: "Obtener Premium", pt: "Assinar o Premium" },
  restore: { en: "Restore purchase", es: "Restaurar compra", pt: "Restaurar compra" },
  nothingToRestore: {
    en: "This store account has no Premium purchase.",
    es: "Esta cuenta de la tienda no tiene ninguna compra de Premium.",
    pt: "Esta conta da loja não tem nenhuma compra do Premium.",
  },
  welcome: { en: "Premium is on", es: "Premium está activo", pt: "O Premium está ativo" },
  askOwner: {
    en: "Only the Owner can change the plan.",
    es: "Solo el propietario puede cambiar el plan.",
    pt: "Só o proprietário pode mudar o plano.",
  },
  contact: {
    en: "To get Premium, contact {{contact}}",
    es: "Para obtener Premium, contacta a {{contact}}",
    pt: "Para ter o Premium, fale com {{contact}}",
  },
  contactOperator: {
    en: "To get Premium, contact whoever runs your Ronda server.",
    es: "Para obtener Premium, contacta a quien administra tu servidor de Ronda.",
    pt: "Para ter o Premium, fale com quem administra seu servidor do Ronda.",
  },
  active: { en: "No limits and no ads.", es: "Sin límites y sin anuncios.", pt: "Sem limites e sem anúncios." },
  activeUntil: {
    en: "No limits and no ads, until {{day}}.",
    es: "Sin límites y sin anuncios, hasta el {{day}}.",
    pt: "Sem limites e sem anúncios, até {{day}}.",
  },
  lapsed: {
    en: "Premium ended on {{day}}. Everything in your book is still here.",
    es: "Premium terminó el {{day}}. Toda tu cartera sigue aquí.",
    pt: "O Premium terminou em {{day}}. Toda a sua carteira continua aqui.",
  },
  clients: { en: "Clients", es: "Clientes", pt: "Clientes" },
  loans: { en: "Active loans", es: "Préstamos activos", pt: "Empréstimos ativos" },
  used: { en: "{{used}} of {{limit}}", es: "{{used}} de {{limit}}", pt: "{{used}} de {{limit}}" },
  advertisement: { en: "Advertisement", es: "Publicidad", pt: "Publicidade" },
} satisfies Messages;
