import type { LatLon } from '@downwind/routing';

export interface SampleArea {
  seed: string;
  center: LatLon;
  /** Turns the shared layout counterclockwise, so that the areas look different. */
  quarterTurnCount: number;
  /** Invented. One for each village of the layout. */
  villageNames: string[];
  streetNames: string[];
  riverName: string;
  motorwayRef: string;
  /** One for each road of the layout. */
  roadRefs: string[];
  /** On a village's main road. */
  crewStart: LatLon;
  /** From the launch field to `landingField`. */
  flightLine: LatLon[];
  /** Its routes from `crewStart` differ on Off, Firm and All, and it has a second way in. */
  landingField: LatLon;
}

const HESSE_LANDING_FIELD = { lat: 50.94315, lon: 9.59571 };
const FRANCE_LANDING_FIELD = { lat: 45.8237, lon: 2.48129 };

export const SAMPLE_AREAS: Record<'hesse' | 'france', SampleArea> = {
  hesse: {
    seed: 'hesse',
    center: { lat: 50.94, lon: 9.59 },
    quarterTurnCount: 0,
    villageNames: [
      'Groß-Lindau',
      'Erlenhausen',
      'Weidenrod',
      'Haselborn',
      'Ahlbrunn',
      'Rodenau',
      'Mühlhain',
      'Eschenrode',
      'Falkenrod',
      'Auenfurt',
      'Birkhausen',
      'Hohenlinde',
      'Tannrode',
      'Wiesborn',
    ],
    streetNames: [
      'Lindenstraße',
      'Am Mühlbach',
      'Kirchgasse',
      'Schulstraße',
      'Gartenweg',
      'Birkenweg',
      'Am Sportplatz',
      'Wiesenstraße',
      'Ringstraße',
      'Brunnengasse',
      'Feldstraße',
      'Im Winkel',
      'Bergstraße',
      'Ahornweg',
      'Zum Anger',
      'Sonnenhang',
      'Backhausweg',
    ],
    riverName: 'Aue',
    motorwayRef: 'A 47',
    roadRefs: ['B 259', 'L 3114', 'L 3208', 'K 21', 'K 34', 'K 18', 'K 52'],
    crewStart: { lat: 50.94539, lon: 9.55082 },
    flightLine: [
      { lat: 50.9275, lon: 9.521 },
      { lat: 50.92869, lon: 9.52634 },
      { lat: 50.92968, lon: 9.53167 },
      { lat: 50.93038, lon: 9.53701 },
      { lat: 50.93082, lon: 9.54235 },
      { lat: 50.93118, lon: 9.54768 },
      { lat: 50.93171, lon: 9.55302 },
      { lat: 50.93261, lon: 9.55836 },
      { lat: 50.93395, lon: 9.56369 },
      { lat: 50.93565, lon: 9.56903 },
      { lat: 50.93752, lon: 9.57436 },
      { lat: 50.93932, lon: 9.5797 },
      { lat: 50.94086, lon: 9.58504 },
      { lat: 50.9421, lon: 9.59037 },
      HESSE_LANDING_FIELD,
    ],
    landingField: HESSE_LANDING_FIELD,
  },
  france: {
    seed: 'france',
    center: { lat: 45.83, lon: 2.48 },
    quarterTurnCount: 2,
    villageNames: [
      'Saint-Aubrac',
      'Chênevières',
      'La Rochelière',
      'Montfaye',
      'Les Vergnes',
      'Puy-Joli',
      'Bellechaume',
      'Le Breuillet',
      'Fontgrande',
      'Pont-sur-Vône',
      'Châtaignac',
      'Valmeyrat',
      'Les Bruyères',
      'Lavaurette',
    ],
    streetNames: [
      'Rue des Tilleuls',
      'Rue du Moulin',
      'Rue de l’Église',
      'Rue des Écoles',
      'Allée des Jardins',
      'Rue du Lavoir',
      'Rue du Stade',
      'Chemin des Prés',
      'Rue de la Fontaine',
      'Rue des Chênes',
      'Rue du Four',
      'Rue de la Mairie',
      'Rue Haute',
    ],
    riverName: 'La Vône',
    motorwayRef: 'A 73',
    roadRefs: ['N 143', 'D 941', 'D 996', 'D 27', 'D 10', 'D 39', 'D 204'],
    crewStart: { lat: 45.82462, lon: 2.51524 },
    flightLine: [
      { lat: 45.8415, lon: 2.549 },
      { lat: 45.84058, lon: 2.54416 },
      { lat: 45.83983, lon: 2.53933 },
      { lat: 45.83935, lon: 2.53449 },
      { lat: 45.83908, lon: 2.52965 },
      { lat: 45.83881, lon: 2.52482 },
      { lat: 45.83831, lon: 2.51998 },
      { lat: 45.83737, lon: 2.51514 },
      { lat: 45.8359, lon: 2.51031 },
      { lat: 45.83399, lon: 2.50547 },
      { lat: 45.83183, lon: 2.50064 },
      { lat: 45.8297, lon: 2.4958 },
      { lat: 45.82776, lon: 2.49096 },
      { lat: 45.82609, lon: 2.48613 },
      FRANCE_LANDING_FIELD,
    ],
    landingField: FRANCE_LANDING_FIELD,
  },
};
