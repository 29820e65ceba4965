import type { Field } from "./fields";

/**
 * What lenders call each column, in English, Spanish and Portuguese, separated by commas. Case, accents, punctuation,
 * word order and small words such as "de" do not count, and "monto" and "importe" are read as "valor".
 */
export const HEADINGS: Record<Field, string> = {
  name: `name, names, full name, first name, given name, member name, name and surname, nombre, nombres,
    nombre completo, nombre y apellido, nombres y apellidos, nombre y apellidos, nome`,
  surname: "surname, last name, family name, apellido, apellidos, apellido paterno, primer apellido, sobrenome",
  secondSurname: "second surname, apellido materno, segundo apellido",
  idNumber: `ID number, national ID, national ID number, ID card, identification, document, document number, tax ID,
    passport, Aadhaar, Aadhaar number, cédula, número de cédula, cédula de ciudadanía, cédula de identidad, CC, CI, DNI, DUI, DPI, NIT, RUT, RUC,
    RFC, CURP, INE, clave de elector, identificación, número de identificación, documento, número de documento,
    documento de identidad, CPF, CNPJ, RG, NIF, identidade`,
  phone: `phone, phone number, telephone, telephone number, tel, mobile, mobile number, mobile phone, cell, cell phone,
    cell number, CP number, M-Pesa number, contact number, WhatsApp, teléfono, teléfonos, número de teléfono, teléfono celular, celular,
    número de celular, número de contacto, cel, móvil, telf, telefone, número de telefone, fone, whats, zap`,
  address: "address, street address, home address, dirección, dirección de cobro, domicilio, endereço, morada",
  area: `area, zone, route, district, neighbourhood, neighborhood, village, barangay, zona, ruta, barrio, sector,
    colonia, localidad, rota, bairro, setor, região`,
  collector: `collector, collector name, agent, loan officer, field officer, cobrador, cobradora, nombre del cobrador,
    gestor, asesor, asesora, promotor, promotora, agente, nome do cobrador`,
  notes: `notes, note, remarks, comments, comment, notas, nota, observaciones, observación, comentarios, observações,
    observação, obs, anotações`,
  principal: `principal, principal amount, loan amount, amount lent, amount borrowed, amount loaned, amount disbursed,
    amount given, lent, capital, valor prestado, capital prestado, cantidad prestada, total prestado, prestado,
    valor del préstamo, valor del crédito, valor otorgado, valor entregado, capital inicial, valor emprestado,
    total emprestado, emprestado, valor do empréstimo, valor principal, valor financiado`,
  total: `total to repay, total to pay, total repayable, total payable, total repayment, amount to repay,
    amount payable, total amount, total amount payable, total with interest, amount with interest, total a pagar, valor a pagar,
    valor total a pagar, total a cobrar, valor a cobrar, total a devolver, valor total, total con interés,
    total con intereses, capital + interés, total a receber, valor a receber, total com juros, valor com juros`,
  interest: `interest amount, total interest, valor del interés, valor de los intereses, interés total,
    total de intereses, ganancia, utilidad, valor dos juros, total de juros, lucro`,
  instalment: `instalment, instalment amount, instalment value, payment amount, EMI, cuota, valor de la cuota,
    valor de las cuotas, pago fijo, abono fijo, fixed payment, mensualidad, parcela, valor da parcela,
    valor das parcelas, prestação, valor da prestação, valor da diária, daily amount, weekly amount, monthly amount`,
  rate: `rate, interest rate, ROI, APR, %, percent, tasa, tasa de interés, porcentaje, porcentaje de interés, taxa,
    taxa de juros, porcentagem, percentual`,
  ratePeriod:
    "rate period, interest period, periodo de la tasa, periodo del interés, período da taxa, período dos juros",
  method: `method, interest method, interest type, método, método de interés, sistema, amortización,
    sistema de amortización, método de juros, tipo de juros, amortização, sistema de amortização`,
  count: `instalments, number of instalments, instalment count, total instalments, number of payments, count, cuotas,
    número de cuotas, total de cuotas, cuotas pactadas, número de pagos, parcelas, número de parcelas,
    total de parcelas, prestações, número de prestações, parcelamento, vezes`,
  term: "term, terms, duration, tenure, tenor, loan period, repayment period, plazo, duración, prazo, duração",
  frequency: `frequency, payment frequency, pay frequency, repayment frequency, frecuencia, frecuencia de pago, frecuencia de cobro,
    periodicidad, frequência, frequência de pagamento, periodicidade`,
  startDate: `start date, start, loan date, loan start date, date lent, date borrowed, date given, sale date,
    contract date, origination date, issue date, date disbursed, release date, fecha de inicio, inicio, fecha inicial,
    fecha del préstamo, fecha del crédito, fecha de desembolso, fecha de entrega, fecha de otorgamiento, data de início,
    data inicial, data do empréstimo, data do contrato, data de liberação`,
  firstDueDate: `first due date, first due, first payment date, first instalment date, primer vencimiento,
    fecha del primer pago, fecha de la primera cuota, fecha del primer vencimiento, primeiro vencimento,
    data da primeira parcela, vencimento da primeira parcela, data do primeiro vencimento, data do primeiro pagamento`,
  onlyDueDate: "due date, vencimiento, fecha de vencimiento, vence, vencimento, data de vencimento",
  paid: `amount paid, paid, already paid, total paid, total amount paid, paid so far, paid to date, repaid,
    amount repaid, total repaid, collected, total collected, recaudo, abonado, abonos, total abonado, total de abonos,
    valor abonado, a cuenta, pagado, ya pagado, total pagado, valor pagado, cobrado, total cobrado, recaudado, total pago,
    valor pago, já pago, recebido, valor recebido, total recebido`,
  paidCount: `instalments paid, number of instalments paid, EMIs paid, payments made, days paid, weeks paid, months paid,
    cuotas pagadas, cuotas pagas, cuotas abonadas, cuotas canceladas, número de cuotas pagadas, pagos realizados,
    pagos efectuados, días pagados, semanas pagadas, quincenas pagadas, meses pagados, parcelas pagas,
    número de parcelas pagas, prestações pagas, dias pagos, semanas pagas, meses pagos, pagadas, pagas`,
  leftCount: `instalments left, instalments remaining, payments left, payments remaining, EMIs left,
    cuotas pendientes, cuotas restantes, cuotas faltantes, cuotas por pagar, pagos restantes, pagos faltantes,
    parcelas restantes, parcelas a pagar, parcelas em aberto`,
  balance: `balance, loan balance, current balance, outstanding, outstanding balance, amount outstanding, remaining,
    remaining balance, balance due, owed, amount owed, owing, saldo, saldo pendiente, saldo actual, saldo por pagar,
    saldo por cobrar, saldo a la fecha, saldo insoluto, debe, adeudo, resta, restante, pendiente, saldo devedor,
    saldo atual, saldo restante, em aberto, falta pagar, falta receber`,
  status: "status, loan status, estado del préstamo, estado del crédito, estatus, situación, situação",
};

/** Taken only when no column has one of the clearer names above, and the cells below bear it out. */
export const VAGUE_HEADINGS: Partial<Record<Field, string>> = {
  surname: "last",
  name: "client, customer, borrower, debtor, member, party, first, socio, socia, cliente, clienta, clientes, deudor, prestatario, acreditado, devedor, tomador",
  idNumber: "ID",
  phone: "contact, contacto, contato",
  principal: "amount, loan, valor, préstamo, crédito, empréstimo",
  total: "total",
  rate: "interest, interés, intereses, rédito, réditos, juros",
  method: "tipo de interés",
  instalment: "daily, weekly, monthly, diario, diaria, semanal, quincenal, mensual, mensal",
  term: "period, days, weeks, months, días, semanas, quincenas, quinzenas, meses",
  frequency: "modalidad, modalidade, forma de pago, forma de pagamento, cobro, cobrança",
  startDate: "date, fecha, data",
  paid: "payment, repayment, abono, pago, pagamento",
  status: "estado",
};

/** What is paid, in two columns that make up the whole. */
export const PAID_APART =
  /^(principal|capital|interest|interes|intereses|juros) ((re)?paid|collected|(pagad|cobrad|abonad|pag|recebid)os?)$/;

/** Numbered, these head a column for each payment: "Abono 3", "3rd week". */
export const ONE_PAYMENT =
  /^(abono|pago|cuota|semana|sem|dia|mes|pagamento|parcela|payment|instalment|week|wk|day|month|number)$/;

/** What a lender would miss, though Ronda has no field for it. */
export const WORTH_NOTING =
  /\b(e ?mail|correo|nickname|apodo|alias|apelido|guarantor|co ?maker|next of kin|collateral|aval|avalista|fiador|codeudor|referencias?|garantia)\b/;
