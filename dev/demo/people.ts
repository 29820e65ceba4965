import type { Position } from "@/shared/primitives";
import type { ClientDetails } from "@/shared/records";

// Every person, number and address here is invented.

export const OWNER = { email: "owner@example.com", name: "Marta Quiroga" };
export const VIEWER = { email: "viewer@example.com", name: "Elena Prado" };

export const ROUNDS = [
  {
    area: "Centro",
    collector: { email: "collector1@example.com", name: "Diego Salcedo" },
    centre: { lat: 4.6, lng: -74.08 },
    clients: [
      "Inés Muñoz Peña",
      "Rosa Elvira Cárdenas",
      "Julián Restrepo",
      "Marleny Ospina",
      "Óscar Iván Beltrán",
      "Yolanda Cifuentes",
      "Héctor Fabio Loaiza",
      "Luz Dary Montoya",
      "Wilson Arévalo",
      "Nubia Carvajal",
      "Fernando Gaitán",
      "María del Pilar Echeverría de la Torre",
      "Álvaro Sepúlveda",
      "Gloria Amparo Niño",
    ],
  },
  {
    area: "La Plaza",
    collector: { email: "collector2@example.com", name: "Camila Duarte" },
    centre: { lat: 4.63, lng: -74.12 },
    clients: [
      "João da Conceição",
      "Blanca Nelly Rincón",
      "Edgar Pineda",
      "Sandra Milena Toro",
      "Ramiro Cuéllar",
      "Inês Figueiredo",
      "Jairo Bermúdez",
      "Consuelo Vanegas",
      "Néstor Ibáñez",
      "Adriana Lizarazo",
      "Gustavo Peñaloza",
      "Teresa Caicedo",
    ],
  },
];

const TRADES = [
  "Fruit stall",
  "Bakery",
  "Barber's shop",
  "Shoe repair",
  "Lunch counter",
  "Phone accessories",
  "Tailor",
];

/** Spread on a spiral, so that the map shows a round. */
export function inventedDetails(
  name: string,
  index: number,
  centre: Position,
): { details: ClientDetails; position: Position } {
  const distance = 0.003 + (index % 4) * 0.0009;
  return {
    details: {
      name,
      idNumber: String(9_900_100_000 + index * 7_919),
      phone: `300 555 01${String(index).padStart(2, "0")}`,
      addressText: `Calle ${10 + index} # ${4 + (index % 9)}-${12 + index * 3}`,
      notes: `${TRADES[index % TRADES.length]}. An invented client.`,
    },
    position: {
      lat: centre.lat + distance * Math.sin(index * 0.43),
      lng: centre.lng + distance * Math.cos(index * 0.43),
    },
  };
}
