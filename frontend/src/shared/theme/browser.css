html {
  color-scheme: light;
  background: rgb(var(--page));
}

html.dark {
  color-scheme: dark;
}

/* Drawn inside the control, so that a card or a scroller never clips it. */
body :focus-visible {
  outline: 2px solid rgb(var(--text));
  outline-offset: -2px;
}

/* A text field shows its focus on its own border. */
body :is(input, textarea, dialog):focus-visible {
  outline: none;
}

/* The compiled reset would give an empty field, and so its caret, a pale grey. */
body :placeholder-shown:is(input, textarea) {
  color: rgb(var(--text));
}

dialog::backdrop {
  background: none;
}
