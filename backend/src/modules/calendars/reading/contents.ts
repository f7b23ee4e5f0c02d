import { LIMITS } from '@dayfarer/core/limits';
import { latitudeSchema, longitudeSchema } from '@dayfarer/core/records';
import { z } from 'zod';
import { EXTRAS_PROPERTY, unpackExtras, type Extras } from '../ownEvents';
import { bookingIn, type Booking } from './bookings';
import { getPropertyText, getPropertyValue, type Component } from './components';

/** What an event says, apart from when it is, cut to what a trip can store. */
export interface Contents {
  title: string;
  placeName: string | null;
  address: string;
  note: string;
  lat: number | null;
  lng: number | null;
  booking: Booking;
  /** Set on an event that Dayfarer exported. */
  extras: Extras | undefined;
  isShortened: boolean;
}

/** Text generated from HTML contains these, and the booking patterns match only U+0020. */
const NO_BREAK_SPACE = /[\u00a0\u2007\u202f]/g;

const pointSchema = z.tuple([latitudeSchema, longitudeSchema]).optional();

export function contentsOf(source: Component): Contents {
  const extras = unpackExtras(getPropertyText(source, EXTRAS_PROPERTY));
  const summary = oneLine(getPropertyText(source, 'summary')) || 'Untitled event';
  const location = oneLine(getPropertyText(source, 'location').replace(/\n+/g, ', '));
  const description = getPropertyText(source, 'description')
    .replace(extras?.preface ?? '', '')
    .replaceAll('\0', '')
    .replace(NO_BREAK_SPACE, ' ')
    .trim();

  const title = shortened(summary, LIMITS.titleLength);
  const place = shortened(location, LIMITS.titleLength);
  const address = shortened(location, LIMITS.addressLength);
  const note = shortened(description, LIMITS.noteLength);
  const [lat = null, lng = null] =
    pointSchema.safeParse(getPropertyValue(source, 'geo')).data ?? [];
  const { ride, fromName, toName, confirmationCode } =
    extras ?? bookingIn({ title, location: place, note });
  const keptLocation = extras?.kind === 'lodging' ? address : place;
  return {
    title,
    placeName: place === '' || place === fromName ? null : place,
    address,
    note,
    lat,
    lng,
    booking: { ride, fromName, toName, confirmationCode },
    extras,
    isShortened: title !== summary || keptLocation !== location || note !== description,
  };
}

function oneLine(text: string): string {
  return text
    .replace(/\p{Cc}+/gu, ' ')
    .replace(NO_BREAK_SPACE, ' ')
    .trim();
}

function shortened(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut must not leave half of a character that takes two units.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
