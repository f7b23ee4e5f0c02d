import { Fragment, type ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

const UNBROKEN_LENGTH = 18;

interface Fact {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

/** A row's subtitle: short facts with dots between them, or null when there are none. */
export function factsLine(facts: readonly (Fact | false)[]): ReactNode {
  const shown = facts.filter((fact) => fact !== false);
  if (shown.length === 0) return null;
  return shown.map(({ text, icon, tone }, index) => (
    <Fragment key={index}>
      {index > 0 && '\u00a0· '}
      {icon && <Icon name={icon} size={14} tone="quiet" />}
      {icon && '\u00a0'}
      {tone ? (
        <Text variant="secondary" tone={tone}>
          {preventLineBreaks(text)}
        </Text>
      ) : (
        preventLineBreaks(text)
      )}
    </Fragment>
  ));
}

/** A line breaks between short facts, not inside "7:00 AM". */
function preventLineBreaks(text: string): string {
  return text.length > UNBROKEN_LENGTH ? text : text.replaceAll(' ', '\u00a0');
}
