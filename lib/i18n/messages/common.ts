import type { Messages } from "@/lib/i18n/types";

export const common = {
  save: { en: "Save", es: "Guardar", pt: "Salvar" },
  saved: { en: "Saved", es: "Guardado", pt: "Salvo" },
  cancel: { en: "Cancel", es: "Cancelar", pt: "Cancelar" },
  close: { en: "Close", es: "Cerrar", pt: "Fechar" },
  back: { en: "Back", es: "Volver", pt: "Voltar" },
  confirm: { en: "Confirm", es: "Confirmar", pt: "Confirmar" },
  continue: { en: "Continue", es: "Continuar", pt: "Continuar" },
  delete: { en: "Delete", es: "Eliminar", pt: "Excluir" },
  add: { en: "Add", es: "Agregar", pt: "Adicionar" },
  remove: { en: "Remove", es: "Quitar", pt: "Remover" },
  done: { en: "Done", es: "Listo", pt: "Pronto" },
  retry: { en: "Try again", es: "Reintentar", pt: "Tentar de novo" },
  share: { en: "Share", es: "Compartir", pt: "Compartilhar" },
  search: { en: "Search", es: "Buscar", pt: "Buscar" },
  none: { en: "None", es: "Ninguno", pt: "Nenhum" },
  optional: { en: "optional", es: "opcional", pt: "opcional" },
  loading: { en: "Loading…", es: "Cargando…", pt: "Carregando…" },
  pendingSync: { en: "pending sync", es: "por sincronizar", pt: "a sincronizar" },
  showMore: { en: "Show more", es: "Ver más", pt: "Ver mais" },
} satisfies Messages;
