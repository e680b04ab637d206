/**
 * Sentences as a model might write them in one language, for measuring the check for false placements.
 *
 * Slots: `{planet}`, `{sign}`, `{house}` and `{date}`; `{planet2}`, `{sign2}` and `{house2}` for a second claim;
 * `{anyPlanet}`, `{anySign}` and `{anyHouse}` for words that claim nothing. `{sign:in}` takes the form `sign:in`.
 */
export interface Phrasebook {
  /** Words separated by commas, in the order of `PLANETS`, of `SIGNS` or from the 1st house. */
  forms: { planet: string; sign: string; house: string } & Record<string, string>;
  /** Where a planet was at birth. */
  birth: string[];
  /** Where it is today. */
  now: string[];
  /** Where it is on `{date}`, which is written as `Intl` writes it. */
  dated: string[];
  /** Which house it is in today, counted from the birth Moon. */
  fromMoon: string[];
  /** Where it is, without saying when. */
  plain: string[];
  /** No placement at all: lordship, aspects, denials, periods. These must pass whatever fills them. */
  harmless: string[];
}
