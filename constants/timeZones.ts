const CITIES = {
  America: `Argentina/Buenos_Aires Asuncion Bogota Cancun Caracas Chicago Costa_Rica Cuiaba Denver El_Salvador
    Guatemala Guayaquil Havana Hermosillo Jamaica La_Paz Lima Los_Angeles Managua Manaus Mazatlan Mexico_City
    Montevideo New_York Panama Puerto_Rico Rio_Branco Santiago Santo_Domingo Sao_Paulo Tegucigalpa Tijuana`,
  Africa: "Accra Johannesburg Lagos Luanda Maputo Nairobi",
  Asia: "Colombo Dhaka Dubai Jakarta Karachi Kathmandu Kolkata Manila Singapore",
  Atlantic: "Canary Cape_Verde",
  Europe: "Lisbon London Madrid",
};

/** Hermes cannot list its time zones. Settings offers these, and the device's own. */
export const TIME_ZONES = Object.entries(CITIES).flatMap(([region, cities]) =>
  cities.split(/\s+/).map((city) => `${region}/${city}`),
);
