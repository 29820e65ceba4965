import type { Messages } from "@/lib/i18n/types";

export const route = {
  title: { en: "Route", es: "Ruta", pt: "Rota" },
  tabs: {
    toVisit: { en: "To visit", es: "Por visitar", pt: "A visitar" },
    done: { en: "Done", es: "Visitados", pt: "Visitados" },
  },
  search: { en: "Search the route", es: "Buscar en la ruta", pt: "Buscar na rota" },
  collectedToday: { en: "Collected today", es: "Cobrado hoy", pt: "Cobrado hoje" },
  ofExpected: { en: "of {{amount}} expected", es: "de {{amount}} esperados", pt: "de {{amount}} previstos" },
  byArea: { en: "By area", es: "Por zona", pt: "Por área" },
  someOf: { en: "{{some}} of {{all}}", es: "{{some}} de {{all}}", pt: "{{some}} de {{all}}" },
  stop: {
    collect: {
      en: "Collect from {{name}}, {{amount}}",
      es: "Cobrar a {{name}}, {{amount}}",
      pt: "Cobrar de {{name}}, {{amount}}",
    },
    loan: {
      en: "Loan of {{amount}} · {{paid}}/{{all}} paid",
      es: "Préstamo de {{amount}} · {{paid}}/{{all}} pagadas",
      pt: "Empréstimo de {{amount}} · {{paid}}/{{all}} pagas",
    },
    instalments_one: { en: "{{count}} instalment", es: "{{count}} cuota", pt: "{{count}} parcela" },
    instalments_other: { en: "{{count}} instalments", es: "{{count}} cuotas", pt: "{{count}} parcelas" },
    late_one: { en: "{{count}} day late", es: "{{count}} día de mora", pt: "{{count}} dia de atraso" },
    late_other: { en: "{{count}} days late", es: "{{count}} días de mora", pt: "{{count}} dias de atraso" },
    paid: { en: "Paid {{amount}}", es: "Pagó {{amount}}", pt: "Pagou {{amount}}" },
    stillDue: { en: "{{amount}} still due", es: "Faltan {{amount}}", pt: "Faltam {{amount}}" },
    receipt: { en: "Receipt", es: "Recibo", pt: "Recibo" },
    receiptOf: { en: "Receipt of {{name}}", es: "Recibo de {{name}}", pt: "Recibo de {{name}}" },
    openClient: { en: "Open the page of {{name}}", es: "Abrir la ficha de {{name}}", pt: "Abrir a ficha de {{name}}" },
  },
  empty: {
    title: { en: "Nothing to collect today", es: "Hoy no hay nada que cobrar", pt: "Nada a cobrar hoje" },
    next: {
      en: "The next instalment falls due on {{day}}. To take a payment before then, open the client.",
      es: "La próxima cuota vence el {{day}}. Para recibir un pago antes, abre el cliente.",
      pt: "A próxima parcela vence em {{day}}. Para receber um pagamento antes, abra o cliente.",
    },
    noLoans: {
      en: "Loans appear here on the day an instalment falls due.",
      es: "Los préstamos aparecen aquí el día en que vence una cuota.",
      pt: "Os empréstimos aparecem aqui no dia em que vence uma parcela.",
    },
    noAreas: {
      en: "You have no area yet. Ask the Owner to give you one.",
      es: "Aún no tienes zona. Pídele al Propietario que te asigne una.",
      pt: "Você ainda não tem área. Peça ao Proprietário que lhe atribua uma.",
    },
    clients: { en: "See clients", es: "Ver clientes", pt: "Ver clientes" },
  },
  finished: {
    title: { en: "The round is done", es: "Ronda terminada", pt: "Ronda concluída" },
    message: {
      en: "Every stop has a payment or a visit.",
      es: "Todas las paradas tienen un pago o una visita.",
      pt: "Todas as paradas têm um pagamento ou uma visita.",
    },
    closeCash: { en: "Close the day's cash", es: "Cerrar la caja del día", pt: "Fechar o caixa do dia" },
  },
  notStarted: {
    title: { en: "No stop is done yet", es: "Aún no hay paradas hechas", pt: "Nenhuma parada feita ainda" },
    message: {
      en: "A stop moves here with a payment or a visit.",
      es: "Una parada pasa aquí con un pago o una visita.",
      pt: "Uma parada vem para cá com um pagamento ou uma visita.",
    },
  },
  noMatch: {
    title: { en: "Nobody here matches", es: "Nadie coincide aquí", pt: "Ninguém encontrado aqui" },
    otherTab: { en: 'Look under "{{tab}}"', es: "Ver en «{{tab}}»", pt: 'Ver em "{{tab}}"' },
    allClients: { en: "Search all clients", es: "Buscar en todos los clientes", pt: "Buscar em todos os clientes" },
  },
  map: {
    show: { en: "Show map", es: "Ver mapa", pt: "Ver mapa" },
    showList: { en: "Show list", es: "Ver lista", pt: "Ver lista" },
    point: { en: "Stop {{number}}: {{name}}", es: "Parada {{number}}: {{name}}", pt: "Parada {{number}}: {{name}}" },
    group: {
      en: "Stop {{number}} and {{others}} more",
      es: "Parada {{number}} y {{others}} más",
      pt: "Parada {{number}} e mais {{others}}",
    },
    here: { en: "At this point", es: "En este punto", pt: "Neste ponto" },
    zoomIn: { en: "Zoom in", es: "Acercar", pt: "Aproximar" },
    zoomOut: { en: "Zoom out", es: "Alejar", pt: "Afastar" },
    fit: { en: "Show the whole route", es: "Ver toda la ruta", pt: "Ver a rota inteira" },
    unpinned_one: {
      en: "{{count}} stop has no position. Pin it from its card when you are there.",
      es: "{{count}} parada no tiene ubicación. Márcala desde su tarjeta cuando estés allí.",
      pt: "{{count}} parada está sem localização. Marque-a pelo cartão quando estiver lá.",
    },
    unpinned_other: {
      en: "{{count}} stops have no position. Pin each from its card when you are there.",
      es: "{{count}} paradas no tienen ubicación. Marca cada una desde su tarjeta cuando estés allí.",
      pt: "{{count}} paradas estão sem localização. Marque cada uma pelo cartão quando estiver lá.",
    },
    empty: { en: "No points to draw yet", es: "Aún no hay puntos en el mapa", pt: "Ainda não há pontos no mapa" },
  },
  order: {
    title: { en: "Route order", es: "Orden de la ruta", pt: "Ordem da rota" },
    open: { en: "Change the order", es: "Cambiar el orden", pt: "Mudar a ordem" },
    hint: {
      en: "Drag a client by the handle, use the arrows, or tap the number to move far. Each move is saved.",
      es: "Arrastra a un cliente por el asa, usa las flechas o toca el número para moverlo lejos. Cada cambio se guarda.",
      pt: "Arraste um cliente pela alça, use as setas ou toque no número para mover mais longe. Cada mudança é salva.",
    },
    up: { en: "Move {{name}} up", es: "Subir a {{name}}", pt: "Mover {{name}} para cima" },
    down: { en: "Move {{name}} down", es: "Bajar a {{name}}", pt: "Mover {{name}} para baixo" },
    drag: { en: "Drag {{name}}", es: "Arrastrar a {{name}}", pt: "Arrastar {{name}}" },
    place: {
      en: "Place {{number}}: move {{name}} elsewhere",
      es: "Puesto {{number}}: mover a {{name}} a otro",
      pt: "Posição {{number}}: mover {{name}} para outra",
    },
    newPlace: { en: "New place", es: "Nuevo puesto", pt: "Nova posição" },
    placeRange: {
      en: "Type a number from 1 to {{last}}.",
      es: "Escribe un número del 1 al {{last}}.",
      pt: "Digite um número de 1 a {{last}}.",
    },
    move: { en: "Move", es: "Mover", pt: "Mover" },
    part: { en: "Part of the route", es: "Tramo de la ruta", pt: "Trecho da rota" },
    span: { en: "Stops {{first}} to {{last}}", es: "Paradas {{first}} a {{last}}", pt: "Paradas {{first}} a {{last}}" },
  },
} satisfies Messages;
