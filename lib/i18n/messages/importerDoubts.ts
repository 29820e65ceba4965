import type { Messages } from "@/lib/i18n/types";

/** What is wrong with a file, or left open by it. */
export const importerDoubts = {
  fault: {
    tooLarge: {
      en: "The file is larger than {{megabytes}} MB. Split it and import each part.",
      es: "El archivo pesa más de {{megabytes}} MB. Divídelo e importa cada parte.",
      pt: "O arquivo tem mais de {{megabytes}} MB. Divida-o e importe cada parte.",
    },
    tooLargeUnpacked: {
      en: "The workbook holds more than {{unpacked}} MB once unpacked. Copy the loans into a new one.",
      es: "El libro ocupa más de {{unpacked}} MB al descomprimirlo. Copia los préstamos a uno nuevo.",
      pt: "A pasta de trabalho ocupa mais de {{unpacked}} MB descompactada. Copie os empréstimos para uma nova.",
    },
    tooManyRows: {
      en: "A sheet has more than {{rows}} rows. Split it and import each part.",
      es: "Una hoja tiene más de {{rows}} filas. Divídela e importa cada parte.",
      pt: "Uma planilha tem mais de {{rows}} linhas. Divida-a e importe cada parte.",
    },
    tooManyColumns: {
      en: "A sheet has more than {{columns}} columns. Copy the loans into a new one.",
      es: "Una hoja tiene más de {{columns}} columnas. Copia los préstamos a una nueva.",
      pt: "Uma planilha tem mais de {{columns}} colunas. Copie os empréstimos para uma nova.",
    },
    oldExcel: {
      en: "This is an old .xls file, or one with a password. Save it as .xlsx with no password.",
      es: "Es un archivo .xls antiguo o tiene contraseña. Guárdalo como .xlsx sin contraseña.",
      pt: "É um arquivo .xls antigo ou tem senha. Salve-o como .xlsx sem senha.",
    },
    notASpreadsheet: {
      en: "The file is damaged, or is not CSV or .xlsx. Save it again as one of those.",
      es: "El archivo está dañado o no es CSV ni .xlsx. Guárdalo de nuevo en uno de esos formatos.",
      pt: "O arquivo está danificado ou não é CSV nem .xlsx. Salve-o de novo em um desses formatos.",
    },
    notUtf8: {
      en: 'The file is not UTF-8 text, so its accents would be spoiled. Save it as "CSV UTF-8" or as .xlsx.',
      es: 'El archivo no es texto UTF-8 y se dañarían las tildes. Guárdalo como "CSV UTF-8" o como .xlsx.',
      pt: 'O arquivo não é texto UTF-8 e os acentos sairiam errados. Salve-o como "CSV UTF-8" ou como .xlsx.',
    },
    brokenQuotes: {
      en: "Row {{row}} has a quotation mark that is misplaced or never closed.",
      es: "La fila {{row}} tiene unas comillas mal puestas o sin cerrar.",
      pt: "A linha {{row}} tem aspas fora do lugar ou sem fechar.",
    },
    noRows: {
      en: "The file has no rows under its headings.",
      es: "El archivo no tiene filas debajo de los encabezados.",
      pt: "O arquivo não tem linhas abaixo dos cabeçalhos.",
    },
  },
  missing: {
    name: {
      en: "No column was found for the client's name.",
      es: "No se encontró la columna del nombre del cliente.",
      pt: "Não foi encontrada a coluna do nome do cliente.",
    },
    principal: {
      en: "No column was found for the amount lent.",
      es: "No se encontró la columna del capital prestado.",
      pt: "Não foi encontrada a coluna do valor emprestado.",
    },
    startDate: {
      en: "No column was found for the start date.",
      es: "No se encontró la columna de la fecha de inicio.",
      pt: "Não foi encontrada a coluna da data de início.",
    },
  },
  question: {
    count: {
      en: "No column gives the number of instalments. Match it below, or type the number that every loan has.",
      es: "Ninguna columna da el número de cuotas. Asígnala abajo o escribe cuántas tienen todos los préstamos.",
      pt: "Nenhuma coluna traz o número de parcelas. Indique-a abaixo ou digite quantas todos os empréstimos têm.",
    },
    rate: {
      en: "No column gives a rate, a total to repay or an instalment. Match one below, or type the rate that every loan has.",
      es: "Ninguna columna da la tasa, el total a pagar o la cuota. Asigna una abajo o escribe la tasa de todos los préstamos.",
      pt: "Nenhuma coluna traz a taxa, o total a pagar ou a parcela. Indique uma abaixo ou digite a taxa de todos os empréstimos.",
    },
    termUnit: {
      en: "What does a term of {{example}} count (row {{row}})?",
      es: "¿En qué se mide un plazo de {{example}} (fila {{row}})?",
      pt: "Em que se mede um prazo de {{example}} (linha {{row}})?",
    },
    markedRepaid: {
      en: 'Row {{row}} is marked "{{example}}", but no figure shows it paid in full. Are such loans paid off?',
      es: 'La fila {{row}} dice "{{example}}", pero ninguna cifra muestra el pago total. ¿Los préstamos así ya están saldados?',
      pt: 'A linha {{row}} diz "{{example}}", mas nenhum valor mostra o pagamento total. Empréstimos assim já estão quitados?',
    },
    dateOrder: {
      en: "Which comes first in a date like {{example}} (row {{row}})?",
      es: "¿Qué va primero en una fecha como {{example}} (fila {{row}})?",
      pt: "O que vem primeiro em uma data como {{example}} (linha {{row}})?",
    },
    decimalMark: {
      en: "Which is the decimal mark in an amount like {{example}} (row {{row}})?",
      es: "¿Cuál es el separador decimal en un monto como {{example}} (fila {{row}})?",
      pt: "Qual é o separador decimal em um valor como {{example}} (linha {{row}})?",
    },
    frequency: {
      en: "How often are instalments due where the file does not say (row {{row}})?",
      es: "¿Cada cuánto vencen las cuotas cuando el archivo no lo dice (fila {{row}})?",
      pt: "Com que frequência vencem as parcelas quando o arquivo não diz (linha {{row}})?",
    },
    halfMonthly: {
      en: "When are half-monthly instalments due (row {{row}})?",
      es: "¿Cuándo vencen las cuotas quincenales (fila {{row}})?",
      pt: "Quando vencem as parcelas quinzenais (linha {{row}})?",
    },
    rateScale: {
      en: "What does a rate of {{example}} mean (row {{row}})?",
      es: "¿Qué significa una tasa de {{example}} (fila {{row}})?",
      pt: "O que significa uma taxa de {{example}} (linha {{row}})?",
    },
    ratePeriod: {
      en: "What period is a rate like {{example}} for (row {{row}})?",
      es: "¿A qué periodo corresponde una tasa como {{example}} (fila {{row}})?",
      pt: "A que período corresponde uma taxa como {{example}} (linha {{row}})?",
    },
    method: {
      en: "How is interest worked out where the file does not say (row {{row}})?",
      es: "¿Cómo se calcula el interés cuando el archivo no lo dice (fila {{row}})?",
      pt: "Como os juros são calculados quando o arquivo não diz (linha {{row}})?",
    },
    balanceIs: { en: "What does the balance hold?", es: "¿Qué incluye el saldo?", pt: "O que o saldo inclui?" },
    payments: {
      en: "Do these columns together hold all that each client has paid? {{example}}.",
      es: "¿Estas columnas juntas son todo lo que ha pagado cada cliente? {{example}}.",
      pt: "Estas colunas juntas são tudo o que cada cliente já pagou? {{example}}.",
    },
    cross: {
      en: 'What does "{{example}}" mean among the payments (row {{row}})?',
      es: '¿Qué significa "{{example}}" entre los pagos (fila {{row}})?',
      pt: 'O que significa "{{example}}" entre os pagamentos (linha {{row}})?',
    },
    progress: {
      en: "No column was found for what is already paid. Match it if it is one of these: {{example}}.",
      es: "No se encontró la columna de lo ya pagado. Asígnala si es una de estas: {{example}}.",
      pt: "Não foi encontrada a coluna do que já foi pago. Indique-a se for uma destas: {{example}}.",
    },
  },
  answer: {
    dayFirst: { en: "Day first", es: "Primero el día", pt: "Primeiro o dia" },
    monthFirst: { en: "Month first", es: "Primero el mes", pt: "Primeiro o mês" },
    comma: { en: "Comma", es: "Coma", pt: "Vírgula" },
    point: { en: "Point", es: "Punto", pt: "Ponto" },
    halfMonthly: { en: "Half-monthly", es: "Quincenal", pt: "Quinzenal" },
    fifteenthAndLast: { en: "The 15th and the last day", es: "El 15 y el último día", pt: "No dia 15 e no último dia" },
    every15Days: { en: "Every 15 days", es: "Cada 15 días", pt: "A cada 15 dias" },
    every14Days: { en: "Every 14 days", es: "Cada 14 días", pt: "A cada 14 dias" },
    loan: { en: "The whole loan", es: "Todo el préstamo", pt: "Todo o empréstimo" },
    everything: { en: "Principal and interest", es: "Capital e intereses", pt: "Capital e juros" },
    principal: { en: "Principal only", es: "Solo capital", pt: "Só capital" },
    instalments: { en: "Instalments", es: "Cuotas", pt: "Parcelas" },
    days: { en: "Days", es: "Días", pt: "Dias" },
    weeks: { en: "Weeks", es: "Semanas", pt: "Semanas" },
    months: { en: "Months", es: "Meses", pt: "Meses" },
    repaid: { en: "Yes, nothing is owed", es: "Sí, no deben nada", pt: "Sim, não devem nada" },
    stillOwed: { en: "No, go by the figures", es: "No, usar las cifras", pt: "Não, usar os valores" },
    addUp: { en: "Yes, add them up", es: "Sí, sumarlas", pt: "Sim, somar" },
    leaveOut: { en: "No, leave them out", es: "No, dejarlas fuera", pt: "Não, deixar de fora" },
    instalmentPaid: { en: "An instalment was paid", es: "Pagó una cuota", pt: "Pagou uma parcela" },
    missed: { en: "Nothing was paid", es: "No pagó", pt: "Não pagou" },
    nothingPaid: { en: "Nothing is paid yet", es: "Aún no hay nada pagado", pt: "Nada foi pago ainda" },
  },
  cause: {
    empty: { en: "The cell is empty.", es: "La celda está vacía.", pt: "A célula está vazia." },
    tooLong: { en: "The text is too long.", es: "El texto es demasiado largo.", pt: "O texto é longo demais." },
    spreadsheetError: {
      en: "The cell holds the spreadsheet error {{value}}.",
      es: "La celda tiene el error {{value}} de la hoja de cálculo.",
      pt: "A célula contém o erro {{value}} da planilha.",
    },
    lostDigits: {
      en: "The spreadsheet shortened this number to {{value}}. Format the column as text and type it again.",
      es: "La hoja de cálculo abrevió este número a {{value}}. Dale formato de texto a la columna y escríbelo de nuevo.",
      pt: "A planilha abreviou este número para {{value}}. Formate a coluna como texto e digite-o de novo.",
    },
    extraCells: {
      en: "The row has more cells than there are headings. A comma or semicolon inside a cell needs quotation marks.",
      es: "La fila tiene más celdas que encabezados. Una coma o un punto y coma dentro de una celda necesita comillas.",
      pt: "A linha tem mais células do que cabeçalhos. Vírgula ou ponto e vírgula dentro de uma célula pede aspas.",
    },
    nameOnly: {
      en: '"{{value}}" stands alone in its row, like a title or a note. Add a phone or a loan if it is a client.',
      es: '"{{value}}" está solo en su fila, como un título o una nota. Agrega un teléfono o un préstamo si es un cliente.',
      pt: '"{{value}}" está sozinho na linha, como um título ou uma nota. Inclua um telefone ou um empréstimo se for um cliente.',
    },
    notAmount: {
      en: '"{{value}}" is not an amount.',
      es: '"{{value}}" no es un monto.',
      pt: '"{{value}}" não é um valor.',
    },
    zero: {
      en: "The amount lent must be more than zero.",
      es: "El capital debe ser mayor que cero.",
      pt: "O valor emprestado deve ser maior que zero.",
    },
    notCount: {
      en: '"{{value}}" is not a number of instalments, up to {{instalments}}.',
      es: '"{{value}}" no es un número de cuotas, hasta {{instalments}}.',
      pt: '"{{value}}" não é um número de parcelas, até {{instalments}}.',
    },
    unevenTerm: {
      en: 'A term of "{{value}}" does not say how many instalments there are at this frequency. Write their number, such as "12 instalments".',
      es: 'Un plazo de "{{value}}" no dice cuántas cuotas hay con esta frecuencia. Escribe cuántas son, por ejemplo "12 cuotas".',
      pt: 'Um prazo de "{{value}}" não diz quantas parcelas há nesta frequência. Escreva quantas são, por exemplo "12 parcelas".',
    },
    notDate: {
      en: '"{{value}}" is not a date with day, month and year.',
      es: '"{{value}}" no es una fecha con día, mes y año.',
      pt: '"{{value}}" não é uma data com dia, mês e ano.',
    },
    notRate: {
      en: '"{{value}}" is not a rate from 0 to {{rate}}.',
      es: '"{{value}}" no es una tasa de 0 a {{rate}}.',
      pt: '"{{value}}" não é uma taxa de 0 a {{rate}}.',
    },
    notFrequency: {
      en: '"{{value}}" is not daily, weekly, every 14 days, twice a month or monthly.',
      es: '"{{value}}" no es diario, semanal, catorcenal, quincenal ni mensual.',
      pt: '"{{value}}" não é diária, semanal, a cada 14 dias, quinzenal nem mensal.',
    },
    notMethod: {
      en: '"{{value}}" is not flat, declining, compound or interest only.',
      es: '"{{value}}" no es fijo, sobre saldo, compuesto ni solo interés.',
      pt: '"{{value}}" não é simples, sobre o saldo, composto nem só juros.',
    },
    notRatePeriod: {
      en: '"{{value}}" is not day, week, month, year or whole loan.',
      es: '"{{value}}" no es día, semana, mes, año ni todo el préstamo.',
      pt: '"{{value}}" não é dia, semana, mês, ano nem todo o empréstimo.',
    },
    needsRate: {
      en: '"{{value}}" needs a rate by day, week, month or year.',
      es: '"{{value}}" necesita una tasa por día, semana, mes o año.',
      pt: '"{{value}}" precisa de uma taxa por dia, semana, mês ou ano.',
    },
    belowPrincipal: {
      en: 'With "{{value}}" the client would repay less than was lent.',
      es: 'Con "{{value}}" el cliente devolvería menos de lo prestado.',
      pt: 'Com "{{value}}" o cliente devolveria menos do que foi emprestado.',
    },
    overLimit: {
      en: "The loan's amounts or dates are past what Ronda can hold.",
      es: "Los montos o las fechas del préstamo superan lo que Ronda admite.",
      pt: "Os valores ou as datas do empréstimo passam do que o Ronda aceita.",
    },
    instalmentDisagrees: {
      en: 'Instalments of "{{value}}" do not add up to the loan\'s total.',
      es: 'Las cuotas de "{{value}}" no suman el total del préstamo.',
      pt: 'As parcelas de "{{value}}" não somam o total do empréstimo.',
    },
    totalDisagrees: {
      en: '"{{value}}" does not agree with the row\'s principal and interest.',
      es: '"{{value}}" no cuadra con el capital y el interés de la fila.',
      pt: '"{{value}}" não bate com o capital e os juros da linha.',
    },
    beforeStart: {
      en: '"{{value}}" is before the start date.',
      es: '"{{value}}" es anterior a la fecha de inicio.',
      pt: '"{{value}}" é anterior à data de início.',
    },
    paidBeforeStart: {
      en: '"{{value}}" has not come yet, but something is already paid.',
      es: '"{{value}}" aún no ha llegado, pero ya hay algo pagado.',
      pt: '"{{value}}" ainda não chegou, mas já há algo pago.',
    },
    overTotal: {
      en: '"{{value}}" is more than the total to repay.',
      es: '"{{value}}" es más que el total a pagar.',
      pt: '"{{value}}" é mais do que o total a pagar.',
    },
    overCount: {
      en: '"{{value}}" is more instalments than the loan has.',
      es: '"{{value}}" son más cuotas de las que tiene el préstamo.',
      pt: '"{{value}}" são mais parcelas do que o empréstimo tem.',
    },
    overPrincipal: {
      en: '"{{value}}" is more than was lent.',
      es: '"{{value}}" es más de lo prestado.',
      pt: '"{{value}}" é mais do que foi emprestado.',
    },
    countDisagrees: {
      en: "The amount paid does not match the instalments paid. Check what each column is read as.",
      es: "El total pagado no coincide con las cuotas pagadas. Revisa cómo se lee cada columna.",
      pt: "O total pago não bate com as parcelas pagas. Confira como cada coluna é lida.",
    },
    marksAmongAmounts: {
      en: "This row's payments mix amounts and marks. Write each one as an amount.",
      es: "Los pagos de esta fila mezclan montos y marcas. Escribe cada uno como un monto.",
      pt: "Os pagamentos desta linha misturam valores e marcas. Escreva cada um como um valor.",
    },
    balanceDisagrees: {
      en: 'What is paid and a balance of "{{value}}" do not add up to the total to repay.',
      es: 'Lo pagado y un saldo de "{{value}}" no suman el total a pagar.',
      pt: 'O que foi pago e um saldo de "{{value}}" não somam o total a pagar.',
    },
    balanceSaysNothing: {
      en: "On an interest-only loan the balance does not tell what is paid. Add the amount or the instalments paid.",
      es: "En un préstamo de solo interés el saldo no dice cuánto se pagó. Agrega el total o las cuotas pagadas.",
      pt: "Em um empréstimo só de juros o saldo não diz quanto foi pago. Inclua o total pago ou as parcelas pagas.",
    },
    idOfAnother: {
      en: '"{{value}}" already belongs to a client with another name.',
      es: '"{{value}}" ya es de un cliente con otro nombre.',
      pt: '"{{value}}" já é de um cliente com outro nome.',
    },
    whichClient: {
      en: 'More than one client is called "{{value}}". Add an ID number or a phone.',
      es: 'Hay más de un cliente llamado "{{value}}". Agrega un documento o un teléfono.',
      pt: 'Há mais de um cliente chamado "{{value}}". Inclua um documento ou um telefone.',
    },
  },
} satisfies Messages;
