import type { Messages } from "@/lib/i18n/types";

export const refusal = {
  malformed: {
    en: "Some of the details are not valid. Check them and try again.",
    es: "Algunos datos no son válidos. Revísalos e intenta de nuevo.",
    pt: "Alguns dados não são válidos. Confira e tente de novo.",
  },
  notAllowed: {
    en: "Your role does not allow this. Ask the Owner.",
    es: "Tu rol no permite hacer esto. Consulta al propietario.",
    pt: "Sua função não permite fazer isso. Fale com o proprietário.",
  },
  memberInactive: {
    en: "This member is no longer active in the business.",
    es: "Este miembro ya no está activo en el negocio.",
    pt: "Este membro não está mais ativo no negócio.",
  },
  outsideYourAreas: {
    en: "This client is outside your areas.",
    es: "Este cliente está fuera de tus zonas.",
    pt: "Este cliente está fora das suas áreas.",
  },
  overLendingLimit: {
    en: "The amount is above your lending limit.",
    es: "El monto supera tu límite para prestar.",
    pt: "O valor passa do seu limite para emprestar.",
  },
  missing: {
    en: "The client, loan or payment is no longer in the book.",
    es: "El cliente, préstamo o pago ya no está en la cartera.",
    pt: "O cliente, empréstimo ou pagamento não está mais na carteira.",
  },
  alreadyExists: {
    en: "This is already in the book.",
    es: "Esto ya está en la cartera.",
    pt: "Isso já está na carteira.",
  },
  clientLimit: {
    en: "The free plan has no room for more clients.",
    es: "El plan gratis no admite más clientes.",
    pt: "O plano grátis não comporta mais clientes.",
  },
  loanLimit: {
    en: "The free plan has no room for more active loans.",
    es: "El plan gratis no admite más préstamos activos.",
    pt: "O plano grátis não comporta mais empréstimos ativos.",
  },
  premiumOnly: { en: "This needs Premium.", es: "Esto requiere Premium.", pt: "Isso exige o Premium." },
  clientHasActiveLoan: {
    en: "A client with an active loan cannot be deleted.",
    es: "No se puede eliminar un cliente con un préstamo activo.",
    pt: "Não é possível excluir um cliente com empréstimo ativo.",
  },
  clientHasCredit: {
    en: "This client is owed credit. Refund it, or void the payment behind it, first.",
    es: "Este cliente tiene saldo a favor. Primero devuélvelo o anula el pago que lo generó.",
    pt: "Este cliente tem crédito a receber. Antes, devolva o valor ou estorne o pagamento que o gerou.",
  },
  loanHasPayments: {
    en: "This loan has payments, so it cannot be edited or deleted.",
    es: "Este préstamo tiene pagos, así que no se puede editar ni eliminar.",
    pt: "Este empréstimo tem pagamentos, por isso não pode ser editado nem excluído.",
  },
  loanNotOpen: {
    en: "This loan is already closed.",
    es: "Este préstamo ya está cerrado.",
    pt: "Este empréstimo já está encerrado.",
  },
  badTerms: {
    en: "These terms do not make a valid schedule.",
    es: "Estas condiciones no dan un plan de cuotas válido.",
    pt: "Estas condições não geram um cronograma válido.",
  },
  termsChanged: {
    en: "The loan's terms were edited meanwhile. Check its dates and move them again.",
    es: "Las condiciones del préstamo cambiaron mientras tanto. Revisa sus fechas y muévelas de nuevo.",
    pt: "As condições do empréstimo mudaram nesse meio-tempo. Confira as datas e altere-as de novo.",
  },
  badDates: {
    en: "The dates must be in order, and none before the loan starts.",
    es: "Las fechas deben ir en orden, y ninguna antes del inicio del préstamo.",
    pt: "As datas devem estar em ordem, e nenhuma antes do início do empréstimo.",
  },
  overBalance: {
    en: "The amount is more than what is owed.",
    es: "El monto es mayor que lo que se debe.",
    pt: "O valor é maior do que o devido.",
  },
  overCredit: {
    en: "The refund is more than the client's credit. It may have been refunded already.",
    es: "La devolución supera el saldo a favor del cliente. Puede que ya se haya devuelto.",
    pt: "A devolução passa do crédito do cliente. Talvez ele já tenha sido devolvido.",
  },
  alreadyRenewed: {
    en: "This loan has already been renewed.",
    es: "Este préstamo ya fue renovado.",
    pt: "Este empréstimo já foi renovado.",
  },
  renewalTooSmall: {
    en: "The new loan must cover what is still owed on the old one.",
    es: "El nuevo préstamo debe cubrir lo que aún se debe del anterior.",
    pt: "O novo empréstimo precisa cobrir o que falta do anterior.",
  },
  lastOwner: {
    en: "The business must keep an Owner. Make someone else Owner first.",
    es: "El negocio debe tener un propietario. Nombra primero a otra persona.",
    pt: "O negócio precisa de um proprietário. Nomeie outra pessoa primeiro.",
  },
  alreadyMember: {
    en: "Someone with this e-mail is already on the team.",
    es: "Ya hay alguien con este correo en el equipo.",
    pt: "Já existe alguém com este e-mail na equipe.",
  },
  notACollector: {
    en: "That person is not an active collector.",
    es: "Esa persona no es un cobrador activo.",
    pt: "Essa pessoa não é um cobrador ativo.",
  },
  areaInUse: {
    en: "This area still has clients. Move them first.",
    es: "Esta zona aún tiene clientes. Muévelos primero.",
    pt: "Esta área ainda tem clientes. Mova-os primeiro.",
  },
  dayAlreadyClosed: {
    en: "That day's cash is already closed.",
    es: "La caja de ese día ya está cerrada.",
    pt: "O caixa desse dia já está fechado.",
  },
  importHasPayments: {
    en: "Payments were taken after this import, so it cannot be undone.",
    es: "Hay pagos posteriores a esta importación, así que no se puede deshacer.",
    pt: "Há pagamentos posteriores a esta importação, por isso ela não pode ser desfeita.",
  },
  alreadyDecided: { en: "This has already been decided.", es: "Esto ya se decidió.", pt: "Isso já foi decidido." },
  neededByHeld: {
    en: "A held loan or payment depends on this. Accept or dismiss that first.",
    es: "Un préstamo o pago retenido depende de esto. Acéptalo o descártalo primero.",
    pt: "Um empréstimo ou pagamento retido depende disto. Aceite-o ou descarte-o primeiro.",
  },
  lostInRestore: {
    en: "The server was restored from a backup that lacks this payment. It comes back by itself when the phone that took it syncs. If that phone has signed out since, the Owner must accept it.",
    es: "El servidor se restauró con una copia de seguridad que no tiene este pago. Vuelve solo cuando se sincronice el teléfono que lo cobró. Si ese teléfono ya cerró sesión, el propietario debe aceptarlo.",
    pt: "O servidor foi restaurado com um backup que não tem este pagamento. Ele volta sozinho quando o celular que o recebeu sincronizar. Se esse celular já saiu da conta, o proprietário precisa aceitá-lo.",
  },
  dismissed: {
    en: "The Owner dismissed this change.",
    es: "El propietario descartó este cambio.",
    pt: "O proprietário descartou esta alteração.",
  },
  maintenance: {
    en: "Nothing can be saved during maintenance. Try again later.",
    es: "No se puede guardar durante el mantenimiento. Intenta más tarde.",
    pt: "Não é possível salvar durante a manutenção. Tente mais tarde.",
  },
  updateRequired: {
    en: "Update Ronda to keep saving changes.",
    es: "Actualiza Ronda para seguir guardando cambios.",
    pt: "Atualize o Ronda para continuar salvando alterações.",
  },
} satisfies Messages;

export const apiError = {
  offline: {
    en: "Could not reach the server. Check your connection and try again.",
    es: "No hay conexión con el servidor. Revisa tu señal e intenta de nuevo.",
    pt: "Sem conexão com o servidor. Confira seu sinal e tente de novo.",
  },
  malformed: {
    en: "The server could not read the request. Check the details.",
    es: "El servidor no pudo leer la solicitud. Revisa los datos.",
    pt: "O servidor não entendeu o pedido. Confira os dados.",
  },
  wrongCode: {
    en: "That code is not right. Check it and try again.",
    es: "Ese código no es correcto. Revísalo e intenta de nuevo.",
    pt: "Esse código não está certo. Confira e tente de novo.",
  },
  codeExpired: {
    en: "That code no longer works. Ask for a new one.",
    es: "Ese código ya no sirve. Pide uno nuevo.",
    pt: "Esse código não vale mais. Peça um novo.",
  },
  unauthorized: {
    en: "Sign in again to continue.",
    es: "Inicia sesión de nuevo para continuar.",
    pt: "Entre de novo para continuar.",
  },
  sessionExpired: {
    en: "Your session has expired. Sign in again: nothing was lost.",
    es: "Tu sesión venció. Inicia sesión de nuevo: no se perdió nada.",
    pt: "Sua sessão expirou. Entre de novo: nada foi perdido.",
  },
  sessionEnded: {
    en: "This session was ended from another device.",
    es: "Esta sesión se cerró desde otro dispositivo.",
    pt: "Esta sessão foi encerrada em outro aparelho.",
  },
  purchaseRefused: {
    en: "The purchase could not be verified.",
    es: "No se pudo verificar la compra.",
    pt: "Não foi possível verificar a compra.",
  },
  forbidden: {
    en: "You do not have permission to do this.",
    es: "No tienes permiso para hacer esto.",
    pt: "Você não tem permissão para fazer isso.",
  },
  membershipEnded: {
    en: "You are no longer a member of this business.",
    es: "Ya no eres miembro de este negocio.",
    pt: "Você não faz mais parte deste negócio.",
  },
  notFound: {
    en: "The server could not find it.",
    es: "El servidor no lo encontró.",
    pt: "O servidor não encontrou o item.",
  },
  prefixTaken: {
    en: "This device could not get its receipt numbers. Try again.",
    es: "Este dispositivo no pudo obtener su numeración de recibos. Intenta de nuevo.",
    pt: "Este aparelho não conseguiu sua numeração de recibos. Tente de novo.",
  },
  lastOwner: {
    en: "You are the only Owner of a business. Make someone else Owner, or delete the business first.",
    es: "Eres el único propietario de un negocio. Nombra a otra persona o elimina primero el negocio.",
    pt: "Você é o único proprietário de um negócio. Nomeie outra pessoa ou exclua o negócio primeiro.",
  },
  tooLarge: {
    en: "It is too large to send.",
    es: "Es demasiado grande para enviarlo.",
    pt: "É grande demais para enviar.",
  },
  notAPicture: {
    en: "The picture must be a PNG or JPEG file.",
    es: "La imagen debe ser un archivo PNG o JPEG.",
    pt: "A imagem deve ser um arquivo PNG ou JPEG.",
  },
  tooManyRequests: {
    en: "Too many tries. Wait a few minutes and try again.",
    es: "Demasiados intentos. Espera unos minutos e intenta de nuevo.",
    pt: "Muitas tentativas. Espere alguns minutos e tente de novo.",
  },
  serverError: {
    en: "Something went wrong on the server. Try again in a moment.",
    es: "Algo falló en el servidor. Intenta de nuevo en un momento.",
    pt: "Algo deu errado no servidor. Tente de novo em instantes.",
  },
  maintenance: {
    en: "The server is under maintenance. Try again later.",
    es: "El servidor está en mantenimiento. Intenta más tarde.",
    pt: "O servidor está em manutenção. Tente mais tarde.",
  },
  mailUnavailable: {
    en: "The e-mail could not be sent. Try again in a moment.",
    es: "No se pudo enviar el correo. Intenta de nuevo en un momento.",
    pt: "Não foi possível enviar o e-mail. Tente de novo em instantes.",
  },
  unavailable: {
    en: "The server is not available right now. Try again in a moment.",
    es: "El servidor no está disponible ahora. Intenta de nuevo en un momento.",
    pt: "O servidor está indisponível agora. Tente de novo em instantes.",
  },
} satisfies Messages;

export const failure = {
  notSaved: {
    en: "This device could not store the change. Free up some space and try again.",
    es: "Este dispositivo no pudo almacenar el cambio. Libera espacio e intenta de nuevo.",
    pt: "Este aparelho não conseguiu gravar a alteração. Libere espaço e tente de novo.",
  },
  unknown: {
    en: "Something went wrong. Try again.",
    es: "Algo salió mal. Intenta de nuevo.",
    pt: "Algo deu errado. Tente de novo.",
  },
} satisfies Messages;

export const invalid = {
  required: { en: "Fill this in.", es: "Completa este campo.", pt: "Preencha este campo." },
  value: { en: "Check this value.", es: "Revisa este dato.", pt: "Confira este dado." },
  email: {
    en: "Type an e-mail address, like name@example.com.",
    es: "Escribe un correo, como nombre@example.com.",
    pt: "Digite um e-mail, como nome@example.com.",
  },
  amount: {
    en: "Type an amount, like {{example}}.",
    es: "Escribe un monto, como {{example}}.",
    pt: "Digite um valor, como {{example}}.",
  },
  tooShort: {
    en: "Use at least {{limit}} characters.",
    es: "Usa al menos {{limit}} caracteres.",
    pt: "Use pelo menos {{limit}} caracteres.",
  },
  tooLong: {
    en: "Use at most {{limit}} characters.",
    es: "Usa como máximo {{limit}} caracteres.",
    pt: "Use no máximo {{limit}} caracteres.",
  },
  tooSmall: { en: "This is too low.", es: "Este valor es demasiado bajo.", pt: "Este valor é baixo demais." },
  tooBig: { en: "This is too high.", es: "Este valor es demasiado alto.", pt: "Este valor é alto demais." },
  date: {
    en: "Enter the day, month and year.",
    es: "Escribe el día, el mes y el año.",
    pt: "Informe o dia, o mês e o ano.",
  },
  tooEarly: { en: "Choose {{day}} or later.", es: "Elige el {{day}} o después.", pt: "Escolha {{day}} ou depois." },
  tooLate: { en: "Choose {{day}} or earlier.", es: "Elige el {{day}} o antes.", pt: "Escolha {{day}} ou antes." },
} satisfies Messages;
