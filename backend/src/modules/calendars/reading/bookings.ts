import type { ItineraryItem } from '@dayfarer/core/records';

export type Booking = Pick<ItineraryItem, 'ride' | 'fromName' | 'toName' | 'confirmationCode'>;
type Route = Pick<Booking, 'fromName' | 'toName'>;

interface EventTexts {
  title: string;
  location: string;
  note: string;
}

const pattern = (source: string): RegExp => new RegExp(source, 'imu');

// English, German, French, Spanish, Italian, Portuguese and Dutch, as carriers write them.
const FLIGHT = 'flight|(?:hin|rück)?flug|vol|vuelo|volo|voo|vlucht';
const TRAIN = 'train|zug|bahnfahrt|tren|treno|comboio|trein|eurostar|shinkansen|amtrak|tgv';
const OTHER = 'bus|coach|ferry|flixbus|fähre|autobús';
const FROM = 'from|von|de|desde|da|van';
const TO = 'to|nach|à|vers|pour|a|per|para|naar';
const ARROW = '(?:→|➔|➞|⇒|-+>|>|✈\\ufe0f?)';
const NUMBER = '(?:number|nummer|no\\b|nr\\b|#)';

const NAMES_ITSELF = { flight: opening(FLIGHT), train: opening(TRAIN), other: opening(OTHER) };
const ERRAND = pattern('^(?:re)?(?:book|buy|cancel|pay) |check.?in\\b');
const FLIGHT_WORD = pattern(`(?<!\\p{L})(?:${FLIGHT})(?!\\p{L})|✈`);
const FLIGHT_NUMBER = /\b(?:[A-Z][A-Z\d]|\d[A-Z]) ?\d{1,4}\b/;
const TWO_AIRPORTS = /\b[A-Z]{3}\b.*\b[A-Z]{3}\b/;
const FLIGHT_LINE = pattern(`^(?:${FLIGHT}) ?${NUMBER}?\\.? ?: ?[A-Z\\d]{2,3} ?\\d{1,4}\\b`);
const TRAIN_NUMBER = /\b(?:ICE|IC|EC|TGV|TER|AVE|RJX?|NJ|RE|RB) ?\d{1,5}\b/;
const TRAIN_LINE = pattern(
  `^(?:mode of transport: train|(?:${TRAIN}) ?(?:${NUMBER}|company)\\.? ?:)`
);

const FROM_LINE = pattern(`^(?:${FROM}|origin) ?: ?([^@\\n]{2,120})$`);
const TO_LINE = pattern(`^(?:${TO}|destination) ?: ?([^@\\n]{2,120})$`);
const FROM_PLACE = pattern('^(?:from|von) (.{2,120})$');
const AFTER_FROM = pattern(`(?:^| )(?:${FROM}) (.+)`);
const ROUTE_MIDDLES = [` ?${ARROW} ?`, '(?:^| )(?:to|nach) ', ` (?:${TO}) `, ' [-–—] '].map(
  pattern
);
const AIRPORT_PAIR = /\b([A-Z]{3})[-–]([A-Z]{3})\b/;
const RIDE_LABEL = pattern(
  `^.*: |^(?:.* )?(?:${FLIGHT}|${TRAIN}|${OTHER})(?: (?!station|terminal)|$)|^✈\\ufe0f?`
);
const SERVICE_NUMBER = new RegExp(
  `\\(?(?:${TRAIN_NUMBER.source}|${FLIGHT_NUMBER.source})\\)?`,
  'g'
);

const CODE_LABEL = new RegExp(
  [
    `(?:confirmation|booking|reservation) ?(?:code|${NUMBER}|reference|ref\\b|id\\b)`,
    '(?:buchungs|reservierungs|bestätigungs|auftrags)(?:code|nummer|nr|referenz)',
    '(?:code|numéro|référence) de réservation|c[oó]digo de reserva|codice (?:di )?prenotazione',
    'confirmation(?= ?:)|record locator|localizador|boekingscode|\\bPNR\\b',
  ].join('|'),
  'giu'
);
const CODE = /^\.?(?:\s?[:#]| is| )\s{0,3}#?([A-Z\d][A-Z\d-]{3,18}[A-Z\d])(?![\p{L}\d-]|[./ ]\d)/u;
const NOT_A_CODE = /^(PENDING|CONFIRMED|CANCELL?ED|REQUIRED|UNKNOWN|BELOW|ABOVE)$/;

/** What an event plainly says of a booking. "Wine flight" and "Train the new hires" are no rides. */
export function bookingIn(texts: EventTexts): Booking {
  const confirmationCode = codeIn(`${texts.title}\n${texts.note}`);
  const route = routeIn(texts);
  const ride = rideIn(texts, route.fromName !== null && route.toName !== null);
  return { ride, confirmationCode, ...(ride ? route : { fromName: null, toName: null }) };
}

/** Matches a title that opens with the kind of ride, and goes on to a place or a number. */
function opening(words: string): RegExp {
  const lead = '(?:(?:your|my|return|outbound|night|ihr|votre) |\\P{L}{1,4})?';
  return pattern(`^${lead}(?:${words})(?:$| ?:| (?:${FROM}|${TO}) | \\p{L}{0,3} ?\\d{2})`);
}

function rideIn({ title, note }: EventTexts, hasRoute: boolean): Booking['ride'] {
  if (ERRAND.test(title)) return null;
  if (NAMES_ITSELF.train.test(title)) return 'train';
  if (NAMES_ITSELF.other.test(title)) return 'other';
  if (NAMES_ITSELF.flight.test(title)) return 'flight';
  const hasFlightNumber = FLIGHT_NUMBER.test(title);
  if (FLIGHT_WORD.test(title) && (hasFlightNumber || hasRoute)) return 'flight';
  if (!hasRoute) return null;
  if (TRAIN_LINE.test(note) || TRAIN_NUMBER.test(`${title}\n${note}`)) return 'train';
  return FLIGHT_LINE.test(note) || (hasFlightNumber && TWO_AIRPORTS.test(title)) ? 'flight' : null;
}

/** The title has the whole way, where the note's lines may be those of its first leg. */
function routeIn({ title, location, note }: EventTexts): Route {
  const titled = routeInTitle(title);
  if (titled.fromName && titled.toName) return titled;
  return {
    fromName:
      FROM_LINE.exec(note)?.[1]?.trim() ??
      titled.fromName ??
      FROM_PLACE.exec(location)?.[1] ??
      null,
    toName: TO_LINE.exec(note)?.[1]?.trim() ?? titled.toName,
  };
}

function routeInTitle(title: string): Route {
  const text = title.replace(AIRPORT_PAIR, '$1 → $2').replace(/^✈\ufe0f? ?/, '');
  const middle = ROUTE_MIDDLES.find((each) => each.test(text));
  const [before = '', ...after] = middle ? text.split(middle) : [text];
  const start = before.replace(SERVICE_NUMBER, '').trim().replace(RIDE_LABEL, '').trim();
  const announced = AFTER_FROM.exec(start);
  const isAnnounced = announced && (announced.index === 0 || / (from|von) /i.test(start));
  const unannounced = middle ? start : '';
  return {
    fromName: placeIn(isAnnounced ? announced[1] : unannounced),
    toName: placeIn(after.at(-1)),
  };
}

function placeIn(text = ''): string | null {
  const place = text.replace(SERVICE_NUMBER, '').replace(/^[\s\d:,–-]+|[\s:,–-]+$/g, '');
  return /\p{L}/u.test(place) ? place : null;
}

function codeIn(text: string): string {
  for (const label of text.matchAll(CODE_LABEL)) {
    const code = CODE.exec(text.slice(label.index + label[0].length))?.[1];
    if (code && !NOT_A_CODE.test(code)) return code;
  }
  return '';
}
