import type { Messages } from "@/lib/i18n/types";

export const loanForm = {
  simulator: { en: "Simulator", es: "Simulador", pt: "Simulador" },
  simulatorHint: { en: "Nothing here is saved", es: "Aquí no se guarda nada", pt: "Nada aqui é salvo" },
  renewTitle: { en: "Renew loan", es: "Renovar préstamo", pt: "Renovar empréstimo" },
  save: { en: "Save loan", es: "Guardar préstamo", pt: "Salvar empréstimo" },
  saveAnother: { en: "Save and add another", es: "Guardar y agregar otro", pt: "Salvar e adicionar outro" },
  savedFor: { en: "Loan saved for {{name}}", es: "Préstamo de {{name}} guardado", pt: "Empréstimo de {{name}} salvo" },
  makeLoan: { en: "Make this loan", es: "Crear este préstamo", pt: "Criar este empréstimo" },
  fixErrors: { en: "Check the marked fields.", es: "Revisa los campos marcados.", pt: "Confira os campos marcados." },
  client: {
    placeholder: { en: "Name, ID or phone", es: "Nombre, documento o teléfono", pt: "Nome, documento ou telefone" },
    add: {
      en: "Add “{{name}}” as a new client",
      es: "Agregar a “{{name}}” como cliente nuevo",
      pt: "Adicionar “{{name}}” como novo cliente",
    },
    isNew: {
      en: "New client, saved with the loan",
      es: "Cliente nuevo, se guarda con el préstamo",
      pt: "Cliente novo, salvo com o empréstimo",
    },
    more: { en: "ID and address", es: "Documento y dirección", pt: "Documento e endereço" },
    change: { en: "Change client", es: "Cambiar de cliente", pt: "Trocar de cliente" },
  },
  quoteLabel: { en: "Set the interest by", es: "Fijar el interés por", pt: "Definir os juros por" },
  quote: {
    rate: { en: "Rate", es: "Tasa", pt: "Taxa" },
    pctOfWhole: { en: "% of the loan", es: "% del préstamo", pt: "% do empréstimo" },
    instalment: { en: "Instalment", es: "Cuota", pt: "Parcela" },
    total: { en: "Total", es: "Total", pt: "Total" },
  },
  pctOfWhole: {
    en: "Interest on the whole loan",
    es: "Interés sobre todo el préstamo",
    pt: "Juros sobre todo o empréstimo",
  },
  instalment: { en: "Each instalment", es: "Valor de la cuota", pt: "Valor da parcela" },
  total: { en: "Total to repay", es: "Total a pagar", pt: "Total a pagar" },
  ratePeriod: { en: "Rate period", es: "Periodo de la tasa", pt: "Período da taxa" },
  methodHint: {
    flat: {
      en: "Interest on the amount lent, the same in every instalment.",
      es: "Interés sobre el monto prestado, igual en todas las cuotas.",
      pt: "Juros sobre o valor emprestado, iguais em todas as parcelas.",
    },
    declining: {
      en: "Declining: interest on what is still owed, so instalments fall.",
      es: "Interés sobre lo que aún se debe: las cuotas van bajando.",
      pt: "Juros sobre o que ainda é devido: as parcelas vão diminuindo.",
    },
    compound: {
      en: "Equal instalments with interest on the balance, as in a bank loan.",
      es: "Cuotas iguales con interés sobre el saldo, como en un banco.",
      pt: "Parcelas iguais com juros sobre o saldo, como na Tabela Price.",
    },
    interest_only: {
      en: "Interest each period, and the principal with the last. Interest goes on until the principal is paid.",
      es: "Interés en cada periodo y el capital al final. El interés sigue hasta que se pague el capital.",
      pt: "Juros a cada período e o capital no final. Os juros continuam até o capital ser pago.",
    },
  },
  skipHolidaysHint: {
    en: "A date on a holiday or rest day moves to the next free day.",
    es: "Una fecha en festivo o día de descanso pasa al siguiente día hábil.",
    pt: "Uma data em feriado ou dia de folga passa para o próximo dia útil.",
  },
  dates: {
    label: { en: "Due dates", es: "Fechas de vencimiento", pt: "Datas de vencimento" },
    pick: { en: "Date to add", es: "Fecha para agregar", pt: "Data a adicionar" },
    remove: { en: "Remove {{day}}", es: "Quitar el {{day}}", pt: "Remover {{day}}" },
    preset: {
      middleAndEnd: { en: "The 15th and the last day", es: "El 15 y el último día", pt: "Dia 15 e último dia" },
      monthEnd: { en: "The last day of each month", es: "El último día de cada mes", pt: "Último dia de cada mês" },
    },
  },
  more: { en: "More options", es: "Más opciones", pt: "Mais opções" },
  moreHint: {
    en: "First due date, rounding, late charges",
    es: "Primer vencimiento, redondeo, mora",
    pt: "Primeiro vencimento, arredondamento, encargos",
  },
  firstDueHint: {
    en: "One period after the start, unless you choose. It changes no instalment's amount.",
    es: "Un periodo después del inicio, salvo que elijas otra fecha. No cambia el valor de ninguna cuota.",
    pt: "Um período após o início, a menos que você escolha. Não muda o valor de nenhuma parcela.",
  },
  fixedTotalHint: {
    en: "The client owes the agreed total, however early they pay.",
    es: "El cliente debe el total pactado, aunque pague antes.",
    pt: "O cliente deve o total combinado, mesmo pagando antes.",
  },
  noRounding: { en: "No rounding", es: "Sin redondeo", pt: "Sem arredondar" },
  cashUnitHint: {
    en: "The last instalment takes the remainder.",
    es: "La última cuota lleva la diferencia.",
    pt: "A última parcela fica com a diferença.",
  },
  late: {
    hint: {
      en: "Charged on an instalment that is still unpaid after the grace days.",
      es: "Se cobran sobre la cuota que siga sin pagar tras los días de gracia.",
      pt: "Cobrados sobre a parcela que continuar sem pagar após os dias de carência.",
    },
    fee: {
      none: { en: "No fee", es: "Sin multa", pt: "Sem multa" },
      amount: { en: "Fixed fee", es: "Multa fija", pt: "Multa fixa" },
      pct: { en: "% of what is unpaid", es: "% de lo no pagado", pt: "% do que falta pagar" },
    },
    feeValue: {
      en: "Fee for each late instalment",
      es: "Multa por cada cuota atrasada",
      pt: "Multa por parcela atrasada",
    },
    period: { en: "Late interest period", es: "Periodo del interés de mora", pt: "Período dos juros de mora" },
  },
  startHint: {
    en: "For a loan already under way, choose the day it began.",
    es: "Si el préstamo ya estaba en curso, elige el día en que empezó.",
    pt: "Se o empréstimo já estava em andamento, escolha o dia em que começou.",
  },
  notebookHint: {
    en: "Copy each loan as it was agreed. Then give the day it began and what is already paid.",
    es: "Copia cada préstamo tal como se pactó. Luego indica el día en que empezó y lo ya pagado.",
    pt: "Copie cada empréstimo como foi combinado. Depois informe o dia em que começou e o que já foi pago.",
  },
  underWay: { en: "Already under way", es: "Ya estaba en curso", pt: "Já estava em andamento" },
  underWayHint: {
    en: "The money was handed over before Ronda, so it leaves nobody's cash.",
    es: "El dinero se entregó antes de usar Ronda, así que no sale de ninguna caja.",
    pt: "O dinheiro foi entregue antes de usar o Ronda, então não sai de nenhum caixa.",
  },
  paid: {
    by: { en: "Already paid", es: "Ya pagado", pt: "Já pago" },
    as: {
      paidCount: { en: "In instalments", es: "En cuotas", pt: "Em parcelas" },
      paidAmount: { en: "As an amount", es: "En dinero", pt: "Em valor" },
    },
    count: { en: "Instalments already paid", es: "Cuotas ya pagadas", pt: "Parcelas já pagas" },
    amount: { en: "Amount already paid", es: "Monto ya pagado", pt: "Valor já pago" },
  },
  preview: {
    title: { en: "Preview", es: "Vista previa", pt: "Prévia" },
    empty: {
      en: "Enter the amount, the interest and the instalments to see the schedule.",
      es: "Escribe el monto, el interés y las cuotas para ver el plan de pagos.",
      pt: "Digite o valor, os juros e as parcelas para ver o plano de pagamento.",
    },
    first: { en: "First instalment", es: "Primera cuota", pt: "Primeira parcela" },
    totalInterest: { en: "Total interest", es: "Interés total", pt: "Total de juros" },
    yearlyRate: { en: "True yearly rate", es: "Tasa efectiva anual", pt: "Taxa efetiva anual" },
    over: { en: "Over {{percent}}", es: "Más de {{percent}}", pt: "Mais de {{percent}}" },
    lastDue: { en: "Last due date", es: "Último vencimiento", pt: "Último vencimento" },
    stillToPay: { en: "Still to pay", es: "Falta por pagar", pt: "Falta pagar" },
    arrears: { en: "Overdue today", es: "En mora hoy", pt: "Em atraso hoje" },
    level: {
      en: "{{number}} × {{amount}} · {{total}} in all",
      es: "{{number}} × {{amount}} · {{total}} en total",
      pt: "{{number}} × {{amount}} · {{total}} no total",
    },
    uneven: {
      en: "{{number}} instalments · {{total}} in all",
      es: "{{number}} cuotas · {{total}} en total",
      pt: "{{number}} parcelas · {{total}} no total",
    },
  },
  renewal: {
    owed: {
      en: "{{amount}} of the new loan closes the current one.",
      es: "{{amount}} del nuevo préstamo cierran el actual.",
      pt: "{{amount}} do novo empréstimo quitam o atual.",
    },
    handOver: { en: "Cash to hand over", es: "Dinero a entregar", pt: "Dinheiro a entregar" },
  },
  error: {
    client: {
      en: "Choose a client, or add a new one.",
      es: "Elige un cliente o agrega uno nuevo.",
      pt: "Escolha um cliente ou adicione um novo.",
    },
    overLimit: {
      en: "You can lend up to {{most}}.",
      es: "Puedes prestar hasta {{most}}.",
      pt: "Você pode emprestar até {{most}}.",
    },
    underBalance: {
      en: "Lend at least the {{least}} that closes the earlier loan.",
      es: "Presta al menos los {{least}} que cierran el préstamo anterior.",
      pt: "Empreste pelo menos os {{least}} que quitam o empréstimo anterior.",
    },
    whole: {
      en: "Enter a whole number from {{least}} to {{most}}.",
      es: "Escribe un número entero de {{least}} a {{most}}.",
      pt: "Digite um número inteiro de {{least}} a {{most}}.",
    },
    overPaid: {
      en: "That is more than the {{total}} to repay in all.",
      es: "Es más que los {{total}} a pagar en total.",
      pt: "É mais do que os {{total}} a pagar no total.",
    },
  },
  problem: {
    principal: {
      en: "Enter more than zero and at most {{money}}.",
      es: "Escribe más de cero y como máximo {{money}}.",
      pt: "Digite mais que zero e no máximo {{money}}.",
    },
    count: {
      en: "A loan has from 1 to {{instalments}} instalments.",
      es: "Un préstamo tiene de 1 a {{instalments}} cuotas.",
      pt: "Um empréstimo tem de 1 a {{instalments}} parcelas.",
    },
    rate: {
      en: "Enter a rate from 0 to {{percent}}, with up to 4 decimals.",
      es: "Escribe una tasa de 0 a {{percent}}, con hasta 4 decimales.",
      pt: "Digite uma taxa de 0 a {{percent}}, com até 4 casas decimais.",
    },
    total: {
      en: "The total to repay cannot pass {{money}}.",
      es: "El total a pagar no puede pasar de {{money}}.",
      pt: "O total a pagar não pode passar de {{money}}.",
    },
    quote: {
      en: "That repays less than the amount lent.",
      es: "Así se pagaría menos de lo prestado.",
      pt: "Assim seria pago menos do que o emprestado.",
    },
    firstDueDate: {
      en: "The first due date cannot be before the start.",
      es: "El primer vencimiento no puede ser anterior al inicio.",
      pt: "O primeiro vencimento não pode ser antes do início.",
    },
    customDates: {
      en: "Add at least one date, and none before the start.",
      es: "Agrega al menos una fecha, y ninguna anterior al inicio.",
      pt: "Adicione pelo menos uma data, e nenhuma antes do início.",
    },
    tooLong: {
      en: "The last instalment cannot fall after {{day}}.",
      es: "La última cuota no puede vencer después del {{day}}.",
      pt: "A última parcela não pode vencer depois de {{day}}.",
    },
    cashUnit: {
      en: "That unit is larger than an instalment.",
      es: "Esa unidad es mayor que una cuota.",
      pt: "Essa unidade é maior que uma parcela.",
    },
    lateCharges: {
      en: "Choose a fee, late interest, or both.",
      es: "Elige una multa, un interés de mora o ambos.",
      pt: "Escolha uma multa, juros de mora ou ambos.",
    },
    dueDates: {
      en: "The due dates do not fit these terms.",
      es: "Los vencimientos no corresponden a estas condiciones.",
      pt: "Os vencimentos não correspondem a estas condições.",
    },
  },
} satisfies Messages;
