import type { Messages } from "@/lib/i18n/types";

export const ui = {
  menu: { en: "Menu", es: "Menú", pt: "Menu" },
  choose: { en: "Choose", es: "Elegir", pt: "Escolher" },
  clear: { en: "Clear", es: "Borrar", pt: "Limpar" },
  noMatches: {
    en: "Nothing matches. Try fewer letters.",
    es: "Sin resultados. Prueba con menos letras.",
    pt: "Nenhum resultado. Tente com menos letras.",
  },
  decrease: { en: "Decrease {{label}}", es: "Disminuir {{label}}", pt: "Diminuir {{label}}" },
  increase: { en: "Increase {{label}}", es: "Aumentar {{label}}", pt: "Aumentar {{label}}" },
  couldNotLoad: { en: "This could not be loaded", es: "No se pudo cargar", pt: "Não foi possível carregar" },
  discard: {
    title: { en: "Discard what you typed?", es: "¿Descartar lo que escribiste?", pt: "Descartar o que você digitou?" },
    message: { en: "It has not been saved.", es: "Aún no se ha guardado.", pt: "Ainda não foi salvo." },
    confirm: { en: "Discard", es: "Descartar", pt: "Descartar" },
    keep: { en: "Keep editing", es: "Seguir editando", pt: "Continuar editando" },
  },
} satisfies Messages;

export const filters = {
  allAreas: { en: "All areas", es: "Todas las zonas", pt: "Todas as áreas" },
  allCollectors: { en: "All collectors", es: "Todos los cobradores", pt: "Todos os cobradores" },
  period: { en: "Period", es: "Período", pt: "Período" },
  from: { en: "From", es: "Desde", pt: "De" },
  to: { en: "To", es: "Hasta", pt: "Até" },
  preset: {
    today: { en: "Today", es: "Hoy", pt: "Hoje" },
    yesterday: { en: "Yesterday", es: "Ayer", pt: "Ontem" },
    last7: { en: "Last 7 days", es: "Últimos 7 días", pt: "Últimos 7 dias" },
    last30: { en: "Last 30 days", es: "Últimos 30 días", pt: "Últimos 30 dias" },
    thisWeek: { en: "This week", es: "Esta semana", pt: "Esta semana" },
    thisMonth: { en: "This month", es: "Este mes", pt: "Este mês" },
    lastMonth: { en: "Last month", es: "Mes pasado", pt: "Mês passado" },
    thisYear: { en: "This year", es: "Este año", pt: "Este ano" },
  },
} satisfies Messages;
