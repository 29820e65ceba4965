import type { Messages } from "@/lib/i18n/types";

export const shell = {
  menu: {
    home: { en: "Home", es: "Inicio", pt: "Início" },
    route: { en: "Route", es: "Ruta", pt: "Rota" },
    clients: { en: "Clients", es: "Clientes", pt: "Clientes" },
    loans: { en: "Loans", es: "Préstamos", pt: "Empréstimos" },
    simulator: { en: "Simulator", es: "Simulador", pt: "Simulador" },
    cash: { en: "Day's cash", es: "Caja del día", pt: "Caixa do dia" },
    inbox: { en: "Inbox", es: "Avisos", pt: "Avisos" },
    decisions: { en: "Decisions", es: "Decisiones", pt: "Decisões" },
    cashBook: { en: "Cash book", es: "Libro de caja", pt: "Livro-caixa" },
    reports: { en: "Reports", es: "Informes", pt: "Relatórios" },
    activity: { en: "Activity", es: "Actividad", pt: "Atividade" },
    team: { en: "Routes and Team", es: "Rutas y equipo", pt: "Rotas e equipe" },
    calendar: { en: "Calendar", es: "Calendario", pt: "Calendário" },
    import: { en: "Import", es: "Importar", pt: "Importar" },
    sync: { en: "Sync", es: "Sincronización", pt: "Sincronização" },
    settings: { en: "Settings", es: "Ajustes", pt: "Configurações" },
  },
  signOut: { en: "Sign out", es: "Cerrar sesión", pt: "Sair" },
  goHome: { en: "Go to Home", es: "Ir al inicio", pt: "Ir para o início" },
  notSyncing: { en: "no server", es: "sin servidor", pt: "sem servidor" },
  offline: { en: "offline", es: "sin señal", pt: "sem sinal" },
  rejected_one: { en: "rejected", es: "rechazado", pt: "recusada" },
  rejected_other: { en: "rejected", es: "rechazados", pt: "recusadas" },
  businesses: {
    title: { en: "Your businesses", es: "Tus negocios", pt: "Seus negócios" },
    open: { en: "Open", es: "Abierto", pt: "Aberto" },
    hint: {
      en: "When another business invites you, it appears here.",
      es: "Cuando otro negocio te invite, aparecerá aquí.",
      pt: "Quando outro negócio convidar você, ele aparecerá aqui.",
    },
  },
  maintenance: {
    title: { en: "Under maintenance", es: "En mantenimiento", pt: "Em manutenção" },
    message: {
      en: "You can read everything, but saving is paused for now.",
      es: "Puedes consultar todo, pero por ahora no se puede guardar.",
      pt: "Você pode consultar tudo, mas por enquanto não é possível salvar.",
    },
  },
  update: {
    title: {
      en: "This version is out of date",
      es: "Esta versión está desactualizada",
      pt: "Esta versão está desatualizada",
    },
    inBrowser: {
      en: "Update to keep saving. What you already saved is still sent.",
      es: "Actualiza para seguir guardando. Lo que ya guardaste se sigue enviando.",
      pt: "Atualize para continuar salvando. O que você já salvou continua sendo enviado.",
    },
    inStore: {
      en: "Update Ronda from your app store to keep saving. What you already saved is still sent.",
      es: "Actualiza Ronda desde tu tienda de apps para seguir guardando. Lo que ya guardaste se sigue enviando.",
      pt: "Atualize o Ronda na sua loja de apps para continuar salvando. O que você já salvou continua sendo enviado.",
    },
    action: { en: "Update now", es: "Actualizar ahora", pt: "Atualizar agora" },
  },
  storageFull: {
    en: "This device is out of space, so it cannot sync. Free some up.",
    es: "Este dispositivo no tiene espacio y no puede sincronizar. Libera un poco.",
    pt: "Este aparelho está sem espaço e não consegue sincronizar. Libere um pouco.",
  },
  copying: {
    title: { en: "Restoring your book", es: "Restaurando tu cartera", pt: "Restaurando sua carteira" },
    message: {
      en: "This happens once on each device. After that, Ronda works with no signal.",
      es: "Esto se hace una vez en cada dispositivo. Después, Ronda funciona sin señal.",
      pt: "Isso acontece uma vez em cada aparelho. Depois, o Ronda funciona sem sinal.",
    },
    progress_one: {
      en: "{{count, number}} record so far",
      es: "{{count, number}} registro hasta ahora",
      pt: "{{count, number}} registro até agora",
    },
    progress_other: {
      en: "{{count, number}} records so far",
      es: "{{count, number}} registros hasta ahora",
      pt: "{{count, number}} registros até agora",
    },
    stalled: {
      en: "The server is out of reach. Ronda will carry on from here as soon as it can.",
      es: "No hay conexión con el servidor. Ronda seguirá desde aquí en cuanto pueda.",
      pt: "Sem conexão com o servidor. O Ronda continua daqui assim que puder.",
    },
  },
  otherTab: {
    title: {
      en: "Ronda is open in another tab",
      es: "Ronda está abierto en otra pestaña",
      pt: "O Ronda está aberto em outra aba",
    },
    message: {
      en: "It works in one tab at a time, so that nothing is saved twice.",
      es: "Funciona en una pestaña a la vez, para que nada se guarde dos veces.",
      pt: "Ele funciona em uma aba por vez, para que nada seja salvo duas vezes.",
    },
    action: { en: "Use it here", es: "Usar aquí", pt: "Usar aqui" },
  },
  storeFailure: {
    title: {
      en: "Your book could not be opened",
      es: "No se pudo abrir tu cartera",
      pt: "Não foi possível abrir sua carteira",
    },
    unreadable: {
      en: "Nothing was erased. Try again, or restart the device. Do not uninstall Ronda or clear its data: unsent changes would be lost.",
      es: "No se borró nada. Reintenta o reinicia el dispositivo. No desinstales Ronda ni borres sus datos: se perderían los cambios sin enviar.",
      pt: "Nada foi apagado. Tente de novo ou reinicie o aparelho. Não desinstale o Ronda nem limpe os dados: as alterações não enviadas seriam perdidas.",
    },
    elsewhere: {
      en: "To keep working meanwhile, sign in on another device. Everything that was synced is there.",
      es: "Para seguir trabajando mientras tanto, inicia sesión en otro dispositivo. Allí está todo lo sincronizado.",
      pt: "Para continuar trabalhando enquanto isso, entre em outro aparelho. Tudo o que foi sincronizado está lá.",
    },
    newerFormat: {
      en: "It was saved by a newer version of Ronda. Update the app to open it.",
      es: "Se guardó con una versión más nueva de Ronda. Actualiza la app para abrirla.",
      pt: "Ela foi salva por uma versão mais nova do Ronda. Atualize o app para abri-la.",
    },
  },
  crash: {
    title: {
      en: "This screen ran into a problem",
      es: "Esta pantalla tuvo un problema",
      pt: "Esta tela teve um problema",
    },
    message: {
      en: "Everything you saved is safe on this device.",
      es: "Todo lo que guardaste está a salvo en este dispositivo.",
      pt: "Tudo o que você salvou está seguro neste aparelho.",
    },
  },
  notFound: {
    title: { en: "There is no such page", es: "Esta página no existe", pt: "Esta página não existe" },
    message: {
      en: "The link may be old or mistyped.",
      es: "Puede que el enlace sea antiguo o esté mal escrito.",
      pt: "O link pode estar antigo ou digitado errado.",
    },
  },
} satisfies Messages;
