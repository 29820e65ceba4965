import type { Messages } from "@/lib/i18n/types";

export const settings = {
  business: { en: "Business", es: "Negocio", pt: "Negócio" },
  businessName: { en: "Business name", es: "Nombre del negocio", pt: "Nome do negócio" },
  currency: { en: "Currency symbol", es: "Símbolo de moneda", pt: "Símbolo da moeda" },
  details: { en: "Name, currency and logo", es: "Nombre, moneda y logo", pt: "Nome, moeda e logo" },
  language: { en: "Language", es: "Idioma", pt: "Idioma" },
  languageHint: {
    en: "For receipts, reports and the whole team.",
    es: "Para los recibos, los informes y todo el equipo.",
    pt: "Para os recibos, os relatórios e toda a equipe.",
  },
  timeZone: { en: "Time zone", es: "Zona horaria", pt: "Fuso horário" },
  timeZoneHint: {
    en: "Each day ends at midnight there. It is now {{time}}.",
    es: "Cada día termina a la medianoche de esa zona. Hora actual: {{time}}.",
    pt: "Cada dia termina à meia-noite desse fuso. Hora atual: {{time}}.",
  },
  work: { en: "Daily work", es: "Trabajo diario", pt: "Dia a dia" },
  reminderDays: { en: "Reminder days", es: "Días de aviso", pt: "Dias de aviso" },
  reminderDaysHint: {
    en: "How long before an instalment falls due.",
    es: "Cuánto antes de que venza una cuota.",
    pt: "Quanto antes de uma parcela vencer.",
  },
  tracksCash: { en: "Track the day's cash", es: "Llevar la caja del día", pt: "Controlar o caixa do dia" },
  tracksCashHint: {
    en: "Adds floats, expenses, the daily close and the cash book.",
    es: "Agrega base, gastos, cierre diario y libro de caja.",
    pt: "Adiciona fundo de caixa, despesas, fechamento diário e livro-caixa.",
  },
  hideZeroCents: {
    en: "Hide cents on whole amounts",
    es: "Ocultar centavos en montos enteros",
    pt: "Ocultar centavos em valores inteiros",
  },
  hideZeroCentsHint: {
    en: "Amounts look like {{example}}",
    es: "Los montos se ven así: {{example}}",
    pt: "Os valores aparecem assim: {{example}}",
  },
  receipt: { en: "Receipt template", es: "Plantilla del recibo", pt: "Modelo do recibo" },
  receiptHint: { en: "Header, footer and fields", es: "Encabezado, pie y campos", pt: "Cabeçalho, rodapé e campos" },
  device: { en: "On this device", es: "En este dispositivo", pt: "Neste aparelho" },
  ownLanguage: { en: "My language", es: "Mi idioma", pt: "Meu idioma" },
  sameAsBusiness: { en: "Same as the business", es: "El mismo del negocio", pt: "O mesmo do negócio" },
  printer: { en: "Printer", es: "Impresora", pt: "Impressora" },
  printerHint: {
    en: "58 mm Bluetooth receipt printer",
    es: "Impresora Bluetooth de 58 mm",
    pt: "Impressora Bluetooth de 58 mm",
  },
  account: { en: "Account and data", es: "Cuenta y datos", pt: "Conta e dados" },
  role: { en: "Role", es: "Rol", pt: "Função" },
  typeToConfirm: { en: "Type it to confirm", es: "Escríbelo para confirmar", pt: "Digite para confirmar" },
  typeExactly: { en: "Type “{{text}}”.", es: "Escribe “{{text}}”.", pt: "Digite “{{text}}”." },
  unsent: {
    en: "Some changes on this device have not been sent. Sync them first, or they would be lost.",
    es: "Hay cambios sin enviar en este dispositivo. Sincronízalos primero o se perderían.",
    pt: "Há alterações não enviadas neste aparelho. Sincronize primeiro, ou elas seriam perdidas.",
  },
  delete: {
    account: {
      title: { en: "Delete account", es: "Eliminar cuenta", pt: "Excluir conta" },
      message: {
        en: "You leave every business and are signed out on every device. What you recorded stays in each business's book, under your name. This cannot be undone.",
        es: "Saldrás de todos los negocios y se cerrará tu sesión en todos los dispositivos. Lo que registraste queda en la cartera de cada negocio, con tu nombre. No se puede deshacer.",
        pt: "Você sai de todos os negócios e de todos os aparelhos. O que você registrou fica na carteira de cada negócio, com seu nome. Não é possível desfazer.",
      },
    },
    business: {
      title: { en: "Delete business", es: "Eliminar negocio", pt: "Excluir negócio" },
      message: {
        en: "Every client, loan and payment is erased, for the whole team. Download your data first if you may need it. This cannot be undone.",
        es: "Se borran todos los clientes, préstamos y pagos, para todo el equipo. Descarga antes tus datos si los puedes necesitar. No se puede deshacer.",
        pt: "Todos os clientes, empréstimos e pagamentos são apagados, para toda a equipe. Baixe seus dados antes, se puder precisar deles. Não é possível desfazer.",
      },
    },
  },
  deleteForGood: { en: "Delete for good", es: "Eliminar para siempre", pt: "Excluir para sempre" },
  onlyOrganises: {
    en: "Ronda only organises your loans. It lends no money and takes no commission.",
    es: "Ronda solo organiza tus préstamos. No presta dinero ni cobra comisiones.",
    pt: "O Ronda apenas organiza seus empréstimos. Não empresta dinheiro nem cobra comissão.",
  },
  version: { en: "Version {{version}}", es: "Versión {{version}}", pt: "Versão {{version}}" },
} satisfies Messages;
