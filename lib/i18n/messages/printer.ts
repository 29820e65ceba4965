import type { Messages } from "@/lib/i18n/types";

export const printer = {
  title: { en: "Printer", es: "Impresora", pt: "Impressora" },
  chosen: { en: "Your printer", es: "Tu impresora", pt: "Sua impressora" },
  chosenHint: {
    en: "58 mm, Bluetooth. Remembered on this device.",
    es: "58 mm, Bluetooth. Guardada en este dispositivo.",
    pt: "58 mm, Bluetooth. Salva neste aparelho.",
  },
  bluetooth: { en: "Bluetooth printer", es: "Impresora Bluetooth", pt: "Impressora Bluetooth" },
  howTo: {
    en: "Turn on your 58 mm printer, keep it close, and look for it.",
    es: "Enciende tu impresora de 58 mm, tenla cerca y búscala.",
    pt: "Ligue sua impressora de 58 mm, deixe-a por perto e procure por ela.",
  },
  find: { en: "Look for printers", es: "Buscar impresoras", pt: "Procurar impressoras" },
  finding: { en: "Looking for printers…", es: "Buscando impresoras…", pt: "Procurando impressoras…" },
  noneFound: {
    en: "No printer was found. Check that it is on and not connected to another phone. Ronda works with Bluetooth Low Energy (4.0) printers: one with only Classic Bluetooth does not appear here.",
    es: "No se encontró ninguna impresora. Revisa que esté encendida y no conectada a otro teléfono. Ronda funciona con impresoras Bluetooth Low Energy (4.0): las que solo tienen Bluetooth clásico no aparecen aquí.",
    pt: "Nenhuma impressora foi encontrada. Veja se ela está ligada e não conectada a outro celular. O Ronda funciona com impressoras Bluetooth Low Energy (4.0): as que só têm Bluetooth clássico não aparecem aqui.",
  },
  forget: { en: "Forget", es: "Olvidar", pt: "Esquecer" },
  sent: { en: "Sent to {{name}}", es: "Enviado a {{name}}", pt: "Enviado para {{name}}" },
  instead: { en: "Other ways", es: "Otras formas", pt: "Outras formas" },
  openSettings: {
    en: "Open the phone's settings",
    es: "Abrir los ajustes del teléfono",
    pt: "Abrir os ajustes do celular",
  },
  plainLetters: { en: "Plain letters", es: "Letras sin tildes", pt: "Letras sem acentos" },
  plainLettersHint: {
    en: "Turn on if accents print as strange symbols.",
    es: "Actívalo si las tildes salen como símbolos raros.",
    pt: "Ative se os acentos saírem como símbolos estranhos.",
  },
  pictures: { en: "Print logo and signature", es: "Imprimir logo y firma", pt: "Imprimir logo e assinatura" },
  picturesHint: {
    en: "Turn off for faster printing.",
    es: "Desactívalo para imprimir más rápido.",
    pt: "Desative para imprimir mais rápido.",
  },
  wifiHowTo: {
    en: "There is nothing to set up. On a receipt, choose Share and then Wi-Fi printer.",
    es: "No hay nada que configurar. En un recibo, elige Compartir y luego Impresora Wi-Fi.",
    pt: "Não há nada para configurar. Em um recibo, escolha Compartilhar e depois Impressora Wi-Fi.",
  },
  test: {
    print: { en: "Print a test page", es: "Imprimir una prueba", pt: "Imprimir um teste" },
    title: { en: "Test page", es: "Página de prueba", pt: "Página de teste" },
    letters: { en: "Letters", es: "Letras", pt: "Letras" },
    advice: {
      en: "If these letters look wrong, turn on Plain letters.",
      es: "Si estas letras se ven mal, activa Letras sin tildes.",
      pt: "Se estas letras estiverem erradas, ative Letras sem acentos.",
    },
  },
  problem: {
    unsupported: {
      en: "Bluetooth printing needs the Ronda app on a phone with Bluetooth.",
      es: "Para imprimir por Bluetooth se necesita la app de Ronda en un teléfono con Bluetooth.",
      pt: "Para imprimir por Bluetooth é preciso o app do Ronda em um celular com Bluetooth.",
    },
    off: {
      en: "Bluetooth is off. Turn it on and try again.",
      es: "El Bluetooth está apagado. Enciéndelo e inténtalo de nuevo.",
      pt: "O Bluetooth está desligado. Ligue-o e tente de novo.",
    },
    denied: {
      en: "Ronda is not allowed to use Bluetooth. Allow it in the phone's settings, under Bluetooth, Nearby devices or Location.",
      es: "Ronda no tiene permiso para usar Bluetooth. Concédelo en los ajustes del teléfono, en Bluetooth, Dispositivos cercanos o Ubicación.",
      pt: "O Ronda não tem permissão para usar o Bluetooth. Permita nos ajustes do celular, em Bluetooth, Dispositivos por perto ou Localização.",
    },
    locationOff: {
      en: "This phone finds printers only while its location is on. Turn it on and try again.",
      es: "Este teléfono solo encuentra impresoras con la ubicación activada. Actívala e inténtalo de nuevo.",
      pt: "Este celular só encontra impressoras com a localização ativada. Ative-a e tente de novo.",
    },
    noneChosen: {
      en: "No Bluetooth printer has been chosen on this device.",
      es: "No se ha elegido una impresora Bluetooth en este dispositivo.",
      pt: "Nenhuma impressora Bluetooth foi escolhida neste aparelho.",
    },
    unreachable: {
      en: "The printer does not answer. Check that it is on, charged and close by.",
      es: "La impresora no responde. Revisa que esté encendida, cargada y cerca.",
      pt: "A impressora não responde. Veja se ela está ligada, carregada e por perto.",
    },
    notAPrinter: {
      en: "That device does not take print jobs. Choose another.",
      es: "Ese dispositivo no acepta impresiones. Elige otro.",
      pt: "Esse aparelho não aceita impressões. Escolha outro.",
    },
    dropped: {
      en: "The link dropped while printing. Turn the printer off and on, discard that paper and print again.",
      es: "La conexión se cortó al imprimir. Apaga y enciende la impresora, descarta ese papel e imprime de nuevo.",
      pt: "A conexão caiu durante a impressão. Desligue e ligue a impressora, descarte esse papel e imprima de novo.",
    },
  },
} satisfies Messages;
