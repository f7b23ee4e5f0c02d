/** An event from its lines. */
export const vevent = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n');

export const vcalendar = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\n');

/** In UTC, as airlines send it: Berlin at 13:25 on 5 April 2027, to Osaka at 09:05 the next day. */
export const FLIGHT_OUT = vevent(
  'UID:out@air.example',
  'DTSTART:20270405T112500Z',
  'DTEND:20270406T000500Z',
  'SUMMARY:Flight XA 742 BER-KIX',
  'DESCRIPTION:Booking reference: Q7HK2P\\nSeat 31A\\, window'
);
