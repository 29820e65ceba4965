import type { Messages } from "@/lib/i18n/types";

export const calendar = {
  title: { en: "Calendar", es: "Calendario", pt: "Calendário" },
  intro: {
    en: "Loans that skip holidays never fall due on these days.",
    es: "Los préstamos que saltan festivos nunca vencen en estos días.",
    pt: "Os empréstimos que pulam feriados nunca vencem nestes dias.",
  },
  restDays: { en: "Weekly rest days", es: "Días de descanso", pt: "Dias de folga" },
  oneWorkingDay: {
    en: "At least one day of the week must stay free for collecting.",
    es: "Al menos un día de la semana debe quedar para cobrar.",
    pt: "Pelo menos um dia da semana deve ficar livre para cobrar.",
  },
  holidays: { en: "Holidays", es: "Festivos", pt: "Feriados" },
  noHolidays: {
    en: "Add the days on which nobody collects.",
    es: "Agrega los días en que nadie cobra.",
    pt: "Adicione os dias em que ninguém cobra.",
  },
  past: { en: "Past holidays", es: "Festivos pasados", pt: "Feriados passados" },
  add: { en: "Add holiday", es: "Agregar festivo", pt: "Adicionar feriado" },
  save: { en: "Save holiday", es: "Guardar festivo", pt: "Salvar feriado" },
  taken: { en: "This day is already a holiday.", es: "Este día ya es festivo.", pt: "Este dia já é feriado." },
  remove: {
    en: "Remove the holiday of {{day}}",
    es: "Quitar el festivo del {{day}}",
    pt: "Remover o feriado de {{day}}",
  },
  removeMessage: {
    en: "New loans may fall due on this day. Existing loans keep their dates.",
    es: "Los préstamos nuevos podrán vencer este día. Los que ya existen conservan sus fechas.",
    pt: "Novos empréstimos poderão vencer neste dia. Os que já existem mantêm as datas.",
  },
  clash_one: {
    en: "{{count}} loan falls due on a day off",
    es: "{{count}} préstamo vence en un día no laborable",
    pt: "{{count}} empréstimo vence em um dia sem cobrança",
  },
  clash_other: {
    en: "{{count}} loans fall due on a day off",
    es: "{{count}} préstamos vencen en un día no laborable",
    pt: "{{count}} empréstimos vencem em um dia sem cobrança",
  },
  clashHint: {
    en: "Coming due dates can move to the next free day. No amount changes.",
    es: "Los próximos vencimientos pueden pasar al siguiente día hábil. Ningún monto cambia.",
    pt: "Os próximos vencimentos podem passar para o dia útil seguinte. Nenhum valor muda.",
  },
  move: { en: "Move due dates", es: "Mover vencimientos", pt: "Mover vencimentos" },
  leave: { en: "Leave them", es: "Dejarlos así", pt: "Deixar assim" },
  moved: { en: "Due dates moved", es: "Vencimientos movidos", pt: "Vencimentos alterados" },
} satisfies Messages;
