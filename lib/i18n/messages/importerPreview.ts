import type { Messages } from "@/lib/i18n/types";

export const importerPreview = {
  totals: {
    en: "Check these against your own totals",
    es: "Compara con tus propios totales",
    pt: "Confira com os seus próprios totais",
  },
  clients: { en: "Clients", es: "Clientes", pt: "Clientes" },
  loans: { en: "Loans", es: "Préstamos", pt: "Empréstimos" },
  overdue: { en: "Overdue today ({{loans}})", es: "En mora hoy ({{loans}})", pt: "Em atraso hoje ({{loans}})" },
  totalRows: {
    en: "{{rows}}: left out as totals.",
    es: "{{rows}}: son totales y no se importan.",
    pt: "{{rows}}: são totais e não são importados.",
  },
  unusedColumns: {
    en: "Columns not used: {{columns}}",
    es: "Columnas sin usar: {{columns}}",
    pt: "Colunas não usadas: {{columns}}",
  },
  routes: { en: "Areas and collectors", es: "Zonas y cobradores", pt: "Áreas e cobradores" },
  newAreas: { en: "New areas: {{areas}}.", es: "Zonas nuevas: {{areas}}.", pt: "Áreas novas: {{areas}}." },
  collector: { en: 'Collector "{{name}}"', es: 'Cobrador "{{name}}"', pt: 'Cobrador "{{name}}"' },
  nobody: { en: "Nobody for now", es: "Nadie por ahora", pt: "Ninguém por enquanto" },
  nobodyHint: {
    en: "Once they are in your team, you can give them these clients' areas.",
    es: "Cuando esté en tu equipo, podrás darle las zonas de estos clientes.",
    pt: "Quando a pessoa estiver na sua equipe, você poderá dar a ela as áreas destes clientes.",
  },
  noArea_one: {
    en: "{{count}} client has no area. No collector sees them until you assign one.",
    es: "{{count}} cliente no tiene zona. Ningún cobrador lo verá hasta que le asignes una.",
    pt: "{{count}} cliente está sem área. Nenhum cobrador o verá até você atribuir uma.",
  },
  noArea_other: {
    en: "{{count}} clients have no area. No collector sees them until you assign one.",
    es: "{{count}} clientes no tienen zona. Ningún cobrador los verá hasta que les asignes una.",
    pt: "{{count}} clientes estão sem área. Nenhum cobrador os verá até você atribuir uma.",
  },
  problems_one: {
    en: "{{count}} row cannot be read, and is left out of the totals and the import",
    es: "{{count}} fila no se puede leer y queda fuera de los totales y de la importación",
    pt: "{{count}} linha não pôde ser lida e fica fora dos totais e da importação",
  },
  problems_other: {
    en: "{{count}} rows cannot be read, and are left out of the totals and the import",
    es: "{{count}} filas no se pueden leer y quedan fuera de los totales y de la importación",
    pt: "{{count}} linhas não puderam ser lidas e ficam fora dos totais e da importação",
  },
  problemsHint: {
    en: "You can fix the file and import it again: nothing is added twice.",
    es: "Puedes corregir el archivo e importarlo otra vez: nada se agrega dos veces.",
    pt: "Você pode corrigir o arquivo e importar de novo: nada entra duas vezes.",
  },
  nothingNew: {
    en: "Everything that this file holds is already in the book. To read it another way, undo its import first.",
    es: "Todo lo que trae este archivo ya está en la cartera. Para leerlo de otra forma, deshaz primero su importación.",
    pt: "Tudo o que há neste arquivo já está na carteira. Para lê-lo de outra forma, desfaça primeiro a importação.",
  },
  tabs: {
    fresh: { en: "To import", es: "Por importar", pt: "A importar" },
    problems: { en: "Problems", es: "Problemas", pt: "Problemas" },
    known: { en: "Already in", es: "Ya están", pt: "Já estão" },
  },
  terms: {
    en: "{{principal}} lent on {{day}}",
    es: "{{principal}} prestados el {{day}}",
    pt: "{{principal}} emprestados em {{day}}",
  },
  paid: { en: "Paid", es: "Pagado", pt: "Pago" },
  late_one: {
    en: "{{amount}} overdue · {{count}} day",
    es: "{{amount}} en mora · {{count}} día",
    pt: "{{amount}} em atraso · {{count}} dia",
  },
  late_other: {
    en: "{{amount}} overdue · {{count}} days",
    es: "{{amount}} en mora · {{count}} días",
    pt: "{{amount}} em atraso · {{count}} dias",
  },
  upToDate: { en: "Up to date", es: "Al día", pt: "Em dia" },
  sameAs: {
    en: "Same loan as row {{row}}",
    es: "Mismo préstamo que la fila {{row}}",
    pt: "Mesmo empréstimo da linha {{row}}",
  },
  repeats: {
    en: "{{rows}}: the same loan as an earlier row. It is brought in as one more loan.",
    es: "{{rows}}: el mismo préstamo de una fila anterior. Entra como un préstamo más.",
    pt: "{{rows}}: o mesmo empréstimo de uma linha anterior. Ele entra como mais um empréstimo.",
  },
  besideOthers: {
    en: "{{rows}}: the client already has another running loan. If this is that loan with a figure corrected, delete it or undo its import first.",
    es: "{{rows}}: el cliente ya tiene otro préstamo vigente. Si es el mismo con un dato corregido, elimínalo o deshaz su importación primero.",
    pt: "{{rows}}: o cliente já tem outro empréstimo em andamento. Se for o mesmo com um dado corrigido, exclua-o ou desfaça a importação dele primeiro.",
  },
  knownClient: { en: "Existing client", es: "Cliente existente", pt: "Cliente existente" },
  import_one: { en: "Import {{number}} row", es: "Importar {{number}} fila", pt: "Importar {{number}} linha" },
  import_other: { en: "Import {{number}} rows", es: "Importar {{number}} filas", pt: "Importar {{number}} linhas" },
  noDaysOff: {
    en: "Daily loans show arrears, and no rest day is marked. Do you collect every day?",
    es: "Hay préstamos diarios en mora y ningún día de descanso marcado. ¿Cobras todos los días?",
    pt: "Há empréstimos diários em atraso e nenhum dia de folga marcado. Você cobra todos os dias?",
  },
  moreDaysOff: {
    en: "If the arrears look too high, a past holiday may be missing.",
    es: "Si la mora parece muy alta, puede faltar un festivo pasado.",
    pt: "Se o atraso parecer alto demais, pode faltar um feriado passado.",
  },
  markDaysOff: { en: "Mark days off", es: "Marcar días sin cobro", pt: "Marcar dias sem cobrança" },
  first: {
    en: "First instalment: {{amount}} on {{day}}",
    es: "Primera cuota: {{amount}} el {{day}}",
    pt: "Primeira parcela: {{amount}} em {{day}}",
  },
  evened: {
    en: "What is paid differs from the file by {{amount}} in all, so that its rounding leaves no instalment a little short or over.",
    es: "Lo pagado difiere del archivo en {{amount}} en total, para que su redondeo no deje cuotas con un pequeño faltante o sobrante.",
    pt: "O total pago difere do arquivo em {{amount}}, para que o arredondamento não deixe parcelas com uma pequena falta ou sobra.",
  },
} satisfies Messages;
