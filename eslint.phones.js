// Rules for code that ships to phones. Each one rejects something that passes the browser tests.

const BROWSER_GLOBALS = [
  'BroadcastChannel',
  'crypto',
  'document',
  'DOMParser',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

/** `restrictedGlobals` are repeated here, because a later config replaces a rule's options. */
function createPhoneConfig(restrictedGlobals) {
  return {
    files: ['{core,frontend}/src/**/*.{ts,tsx}', 'frontend/device/**/*.ts'],
    // deviceLocale.native.ts replaces deviceLocale.ts on phones.
    ignores: ['**/*.{web,test}.{ts,tsx}', 'frontend/src/shared/format/deviceLocale.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...restrictedGlobals,
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Use browser APIs in .web.ts files.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes implements it only partly on iOS.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['dayjs/plugin/timezone*'],
              message: 'It returns wrong offsets on Hermes. Use dayjs() or dayjs.utc().',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name=/^(.*View|Pressable|Touchable|Card)$/] > JSXText[value=/\\S/]',
          message: 'Phones render strings only inside <Text>.',
        },
        {
          selector:
            'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'NativeWind drops a style callback on phones. Use an active: class.',
        },
      ],
    },
  };
}

module.exports = { createPhoneConfig };
