import type { ImportedItem } from '@dayfarer/core/api';

type EventText = Pick<ImportedItem, 'title' | 'note' | 'confirmationCode'>;

const LODGING_TYPE =
  'h[oô]tel|hostel|hostal|motel|ryokan|airbnb|b&b|guest ?house|inn|lodge|resort|albergo|pousada';
const LODGING_LABEL =
  'lodging|accommodation|unterkunft|übernachtung|hébergement|alojam(?:i)?ento|alloggio|overnachting';

/** Sufficient on its own: "Stay at Casa Azul", "Hotel: Casa Azul". */
const LODGING_PREFIX = new RegExp(
  `^(?:(?:your )?stay(?:ing)? at (?!home\\b)|(?:${LODGING_TYPE}|${LODGING_LABEL})(?: booking| reservation)? ?: ?)`,
  'iu'
);
/** Also used for restaurants, rental cars and whole trips, so it needs further evidence. */
const RESERVATION_PREFIX =
  /^(?:(?:your|ihre?|votre|tu|su|sua|uw) )?(?:reservation|booking|aufenthalt|übernachtung|séjour|estancia|soggiorno|estadia|verblijf)(?: ?: ?| (?:(?:at|im|in|à|en|presso|em|no|bij) )?)/iu;
const LODGING_TYPE_WORD = new RegExp(`(?<!\\p{L})(?:${LODGING_TYPE})(?!\\p{L})`, 'iu');
/** "Wedding at Hotel Adlon" and "Cancel Hotel Adlon" only mention a hotel. */
const INCIDENTAL_MENTION = /^(?:(?:re)?book|cancel|pay|call) | (?:at|@|im) /iu;
const CHECK_IN_LABEL = /check[- ]?in\b|anreise/iu;
const CHECK_OUT_LABEL = /check-?out\b|check out ?:|abreise/iu;
const CHECK_OUT_VALUE = new RegExp(`(?:${CHECK_OUT_LABEL.source})(.{0,60})`, 'iu');
const NIGHT_COUNT =
  /(?<!\d)(\d{1,2}) (?:nights?|nacht|nächte|nachten|nuits?|noches?|nott[ei]|noites?)(?!\p{L})/iu;
const CHECK_TITLE = /^(?:hotel )?check[- ]?(in|out)(?: ?[:–—-] ?| (?:at|to|from|of) | )(.+)/iu;

/**
 * Returns the property's name if the event is a lodging reservation, else null. Unless
 * `spansMultipleDates`, a confirmation code is not enough: "Hotel spa day" has one too.
 */
export function parseLodgingName(event: EventText, spansMultipleDates: boolean): string | null {
  const { title, note, confirmationCode } = event;
  if (LODGING_PREFIX.test(title)) return title.replace(LODGING_PREFIX, '').trim() || null;

  const name = title.replace(RESERVATION_PREFIX, '').trim();
  if (name === '' || INCIDENTAL_MENTION.test(name)) return null;
  const hasCheckInAndOut = CHECK_IN_LABEL.test(note) && CHECK_OUT_LABEL.test(note);
  const isLodging = LODGING_TYPE_WORD.test(name)
    ? hasCheckInAndOut || (spansMultipleDates && confirmationCode !== '')
    : hasCheckInAndOut && name !== title;
  return isLodging ? name : null;
}

/** Parses "Check-in: Casa Azul" and "Check out of Casa Azul". */
export function parseCheckTitle(title: string): { isCheckIn: boolean; name: string } | null {
  const [, direction, name] = CHECK_TITLE.exec(title) ?? [];
  if (!direction || !name) return null;
  return { isCheckIn: direction.toLowerCase() === 'in', name: name.trim() };
}

export function parseNightCount({ title, note }: EventText): number | null {
  const digits = NIGHT_COUNT.exec(`${title}\n${note}`)?.[1];
  return digits ? Number(digits) : null;
}

/** The numbers after the note's check-out label that can be a day of the month. Skips clock times. */
export function listCheckOutDays({ note }: EventText): number[] {
  const value = CHECK_OUT_VALUE.exec(note)?.[1] ?? '';
  return (value.match(/(?<!\d:?)\d{1,2}(?!:?\d| ?[ap]m)/gi) ?? []).map(Number);
}
