import femaleIndigo from '../assets/images/placeholders/female-indigo.webp';
import femalePlum from '../assets/images/placeholders/female-plum.webp';
import femaleRose from '../assets/images/placeholders/female-rose.webp';
import femaleTeal from '../assets/images/placeholders/female-teal.webp';
import maleIndigo from '../assets/images/placeholders/male-indigo.webp';
import malePlum from '../assets/images/placeholders/male-plum.webp';
import maleRose from '../assets/images/placeholders/male-rose.webp';
import maleTeal from '../assets/images/placeholders/male-teal.webp';
import { placeholderTints } from '../constants/theme';

const artworks = [
  {
    ...placeholderTints.plum,
    silhouettes: { female: femalePlum, male: malePlum },
  },
  {
    ...placeholderTints.teal,
    silhouettes: { female: femaleTeal, male: maleTeal },
  },
  {
    ...placeholderTints.rose,
    silhouettes: { female: femaleRose, male: maleRose },
  },
  {
    ...placeholderTints.indigo,
    silhouettes: { female: femaleIndigo, male: maleIndigo },
  },
] as const;

export type PlaceholderArtwork = (typeof artworks)[number];

export type SilhouetteGender = keyof PlaceholderArtwork['silhouettes'];

/** Returns the same artwork for a `profileId` on every screen. */
export function getPlaceholderArtwork(profileId: string): PlaceholderArtwork {
  const checksum = Array.from(profileId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return artworks[checksum % artworks.length] ?? artworks[0];
}
