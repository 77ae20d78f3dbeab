import type { Gender, MaritalHistory, Sect } from '../api/schema.generated';
import i18n from '../i18n/i18n';

/** In Arabic and Urdu, the label agrees with the `gender` of the member whom it describes. */
export function getSectLabel(sect: Sect, gender?: Gender): string {
  return i18n.t(`options.sect.${sect}`, { context: gender });
}

export function getMaritalHistoryLabel(
  maritalHistory: MaritalHistory,
  gender?: Gender,
): string {
  return i18n.t(`options.maritalHistory.${maritalHistory}`, {
    context: gender,
  });
}
