import type { Messages } from "@/lib/i18n/types";

export const clients = {
  title: { en: "Clients", es: "Clientes", pt: "Clientes" },
  count_one: { en: "{{number}} client", es: "{{number}} cliente", pt: "{{number}} cliente" },
  count_other: { en: "{{number}} clients", es: "{{number}} clientes", pt: "{{number}} clientes" },
  add: { en: "Add client", es: "Agregar cliente", pt: "Adicionar cliente" },
  search: {
    en: "Search name, ID or phone",
    es: "Buscar nombre, documento o teléfono",
    pt: "Buscar nome, documento ou telefone",
  },
  empty: {
    title: { en: "Add your first client", es: "Agrega tu primer cliente", pt: "Adicione seu primeiro cliente" },
    message: {
      en: "A name is enough to start. Then make their loan.",
      es: "Basta con el nombre. Después haz su préstamo.",
      pt: "O nome já basta. Depois, faça o empréstimo.",
    },
    import: { en: "Import a spreadsheet", es: "Importar una hoja de cálculo", pt: "Importar uma planilha" },
  },
  noneYet: {
    title: { en: "No clients yet", es: "Aún no hay clientes", pt: "Ainda não há clientes" },
    collector: {
      en: "You will see them here once the Owner gives you an area with clients.",
      es: "Los verás aquí cuando el Propietario te asigne una zona con clientes.",
      pt: "Eles aparecem aqui quando o Proprietário lhe atribuir uma área com clientes.",
    },
    viewer: {
      en: "They will appear here as the Owner adds them.",
      es: "Aparecerán aquí cuando el Propietario los agregue.",
      pt: "Eles aparecem aqui conforme o Proprietário os adiciona.",
    },
  },
  noMatch: {
    title: { en: "Nobody matches", es: "Nadie coincide", pt: "Ninguém encontrado" },
    message: {
      en: "Try part of the name, the ID or the phone number.",
      es: "Prueba con parte del nombre, del documento o del teléfono.",
      pt: "Tente parte do nome, do documento ou do telefone.",
    },
    clear: { en: "Show everyone", es: "Mostrar todos", pt: "Mostrar todos" },
  },
  gone: {
    title: {
      en: "This client is not in your book",
      es: "Este cliente no está en tu cartera",
      pt: "Este cliente não está na sua carteira",
    },
    message: {
      en: "They were deleted, or moved to an area that is not yours.",
      es: "Se eliminó o pasó a una zona que no es tuya.",
      pt: "Foi excluído ou passou para uma área que não é sua.",
    },
    action: { en: "See all clients", es: "Ver todos los clientes", pt: "Ver todos os clientes" },
  },
  noOpenLoan: { en: "No open loan", es: "Sin préstamo activo", pt: "Sem empréstimo ativo" },
  idNumber: { en: "ID number", es: "Documento", pt: "Documento" },
  address: { en: "Address", es: "Dirección", pt: "Endereço" },
  form: {
    newTitle: { en: "New client", es: "Nuevo cliente", pt: "Novo cliente" },
    editTitle: { en: "Edit client", es: "Editar cliente", pt: "Editar cliente" },
    save: { en: "Save client", es: "Guardar cliente", pt: "Salvar cliente" },
    sameId: {
      en: "{{name}} already has this ID number.",
      es: "{{name}} ya tiene este documento.",
      pt: "{{name}} já tem este documento.",
    },
    samePhone: {
      en: "{{name}} already has this phone number.",
      es: "{{name}} ya tiene este teléfono.",
      pt: "{{name}} já tem este telefone.",
    },
    anyCollector: {
      en: "Any collector of the area",
      es: "Cualquier cobrador de la zona",
      pt: "Qualquer cobrador da área",
    },
    outsideCollectorsAreas: {
      en: "{{name}} will not see this client. Choose one of their areas, or give them this one in Routes and Team.",
      es: "{{name}} no verá a este cliente. Elige una de sus zonas o asígnale esta en Rutas y equipo.",
      pt: "{{name}} não verá este cliente. Escolha uma das áreas dessa pessoa ou atribua esta em Rotas e equipe.",
    },
    noAreaHint: {
      en: "Collectors see only clients who are in their areas.",
      es: "Los cobradores solo ven a los clientes de sus zonas.",
      pt: "Os cobradores só veem os clientes das suas áreas.",
    },
    chooseYourArea: {
      en: "Choose one of your areas.",
      es: "Elige una de tus zonas.",
      pt: "Escolha uma das suas áreas.",
    },
    newArea: { en: "New area", es: "Nueva zona", pt: "Nova área" },
    areaName: { en: "Area name", es: "Nombre de la zona", pt: "Nome da área" },
    addArea: { en: "Add area", es: "Agregar zona", pt: "Adicionar área" },
    notAllowed: {
      en: "Only the Owner, or a collector whom the Owner lets lend, can add and edit clients.",
      es: "Solo el Propietario, o un cobrador al que le permita prestar, puede agregar y editar clientes.",
      pt: "Só o Proprietário, ou um cobrador autorizado a emprestar, pode adicionar e editar clientes.",
    },
  },
  dueNow: { en: "Due now", es: "Por cobrar", pt: "A cobrar" },
  paidSoFar: { en: "Has paid", es: "Ha pagado", pt: "Já pagou" },
  call: { en: "Call", es: "Llamar", pt: "Ligar" },
  message: { en: "Message", es: "Mensaje", pt: "Mensagem" },
  greeting: {
    en: "Hello {{name}}, this is {{business}}.",
    es: "Hola, {{name}}. Te escribimos de {{business}}.",
    pt: "Olá, {{name}}. Aqui é de {{business}}.",
  },
  cannotOpen: {
    en: "No app on this device could open {{phone}}.",
    es: "Ninguna app de este dispositivo pudo abrir {{phone}}.",
    pt: "Nenhum app deste aparelho conseguiu abrir {{phone}}.",
  },
  details: { en: "Details", es: "Datos", pt: "Dados" },
  loans: {
    title: { en: "Loans", es: "Préstamos", pt: "Empréstimos" },
    new: { en: "New loan", es: "Nuevo préstamo", pt: "Novo empréstimo" },
    none: {
      en: "This client has had no loan yet.",
      es: "Este cliente aún no ha tenido préstamos.",
      pt: "Este cliente ainda não teve empréstimos.",
    },
    earlier_one: {
      en: "{{count}} earlier loan",
      es: "{{count}} préstamo anterior",
      pt: "{{count}} empréstimo anterior",
    },
    earlier_other: {
      en: "{{count}} earlier loans",
      es: "{{count}} préstamos anteriores",
      pt: "{{count}} empréstimos anteriores",
    },
  },
  payments: {
    title: { en: "Payment history", es: "Historial de pagos", pt: "Histórico de pagamentos" },
    none: { en: "No payments yet.", es: "Aún no hay pagos.", pt: "Ainda não há pagamentos." },
  },
  habits: {
    title: { en: "How this client pays", es: "Cómo paga este cliente", pt: "Como este cliente paga" },
    share: {
      en: "{{percent}} of instalments on time",
      es: "{{percent}} de las cuotas a tiempo",
      pt: "{{percent}} das parcelas em dia",
    },
    onTime: { en: "Paid on time", es: "Pagadas a tiempo", pt: "Pagas em dia" },
    late: { en: "Paid late", es: "Pagadas con atraso", pt: "Pagas com atraso" },
    overdue: { en: "Overdue now", es: "Vencidas hoy", pt: "Vencidas hoje" },
    longestDelay: { en: "Longest delay", es: "Mayor atraso", pt: "Maior atraso" },
    days_one: { en: "{{count}} day", es: "{{count}} día", pt: "{{count}} dia" },
    days_other: { en: "{{count}} days", es: "{{count}} días", pt: "{{count}} dias" },
    promisesBroken: { en: "Promises broken", es: "Promesas incumplidas", pt: "Promessas não cumpridas" },
    writtenOff: { en: "Written off", es: "Castigado", pt: "Baixado como perda" },
  },
  pin: {
    position: { en: "Position", es: "Ubicación", pt: "Localização" },
    none: { en: "Not pinned", es: "Sin marcar", pt: "Não marcada" },
    action: { en: "Pin position", es: "Marcar ubicación", pt: "Marcar localização" },
    explain: {
      en: "Stand where you meet {{name}}. This spot becomes their point on the route map.",
      es: "Ubícate donde ves a {{name}}. Este lugar será su punto en el mapa de la ruta.",
      pt: "Fique onde você encontra {{name}}. Este lugar será o ponto no mapa da rota.",
    },
    replaces: {
      en: "It replaces the position pinned before.",
      es: "Reemplaza la ubicación marcada antes.",
      pt: "Substitui a localização marcada antes.",
    },
    confirm: { en: "Pin here", es: "Marcar aquí", pt: "Marcar aqui" },
    done: { en: "Position pinned", es: "Ubicación marcada", pt: "Localização marcada" },
    unavailable: {
      en: "Your position could not be read. Turn location on, allow Ronda to use it, and try again.",
      es: "No se pudo leer tu ubicación. Activa la ubicación, permite que Ronda la use e inténtalo de nuevo.",
      pt: "Não foi possível ler sua localização. Ative a localização, permita que o Ronda a use e tente de novo.",
    },
  },
  delete: {
    action: { en: "Delete client", es: "Eliminar cliente", pt: "Excluir cliente" },
    title: { en: "Delete {{name}}?", es: "¿Eliminar a {{name}}?", pt: "Excluir {{name}}?" },
    message: {
      en: "They leave your lists. Their past loans and payments stay in the reports.",
      es: "Sale de tus listas. Sus préstamos y pagos anteriores siguen en los informes.",
      pt: "Sai das suas listas. Os empréstimos e pagamentos anteriores continuam nos relatórios.",
    },
    blockedHint: {
      en: "It has to be paid, cancelled or written off first.",
      es: "Primero hay que cobrarlo, cancelarlo o castigarlo.",
      pt: "Antes, é preciso quitá-lo, cancelá-lo ou dar baixa nele.",
    },
    done: { en: "Client deleted", es: "Cliente eliminado", pt: "Cliente excluído" },
  },
} satisfies Messages;
