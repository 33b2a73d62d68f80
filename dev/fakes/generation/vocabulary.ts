export const NUMBER_WORDS =
  `two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty
  sixty seventy eighty ninety hundred thousand million`.split(/\s+/);

/** Function words, common verbs, and nouns too general to be a topic. */
export const COMMON_WORDS = new Set(
  `a about across after again all almost already also always am an and any anything are around as ask at away back bad be beat
  beats because been before being best better both bought but by came can could day did do does doing down even ever every
  everybody everyone everything feel feels first for found from full get gets getting give go goes going good got had half has
  have he her here him his how i if in instead into is it its just keep keeps kept know last less let like little long look looks
  lot made make makes many maybe me means more most much my need needs never new next no nobody not nothing now number of off on one
  only or other our out over people put ready right said same say says see she should show so some something start still stop
  take takes tell than that the their them then there these they thing things think this those thought through time to today told
  too took try under until up us use uses very video want was way we week went were what when where which while who whole why
  will with without wonders works would wrong you your`.split(/\s+/),
);
