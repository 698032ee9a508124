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

const HESSE_LANDING_FIELD = { lat: 50.941, lon: 9.608 };
const FRANCE_LANDING_FIELD = { lat: 45.829, lon: 2.463 };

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
    crewStart: { lat: 50.9455, lon: 9.546 },
    flightLine: [
      { lat: 50.9305, lon: 9.518 },
      { lat: 50.9335, lon: 9.54 },
      { lat: 50.9385, lon: 9.562 },
      { lat: 50.9395, lon: 9.586 },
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
    crewStart: { lat: 45.8245, lon: 2.52 },
    flightLine: [
      { lat: 45.8395, lon: 2.545 },
      { lat: 45.8365, lon: 2.525 },
      { lat: 45.8315, lon: 2.505 },
      { lat: 45.8305, lon: 2.484 },
      FRANCE_LANDING_FIELD,
    ],
    landingField: FRANCE_LANDING_FIELD,
  },
};
