html {
  color-scheme: light;
  background: rgb(var(--page));
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

html.dark {
  color-scheme: dark;
}

/* Drawn inside the control, so that a card or a scroller never clips it. */
body :focus-visible {
  outline: 2px solid rgb(var(--text));
  outline-offset: -2px;
}

/* Repeats the outline above the control's children, which would otherwise paint over it. */
body [tabindex='0']:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
  outline: inherit;
  outline-offset: inherit;
  pointer-events: none;
}

/* Scrolls a focused control clear of the floating tab bar. */
main :focus-within {
  scroll-padding-bottom: 96px;
}

/* A text field shows its focus on its own border. */
body :is(input, textarea, dialog):focus-visible {
  outline: none;
}

dialog::backdrop {
  background: none;
}

.screen {
  /* Set when visible too, because a change of containment invalidates the layout. */
  contain: strict;
  /* The tab navigator toggles this inherited property, which would restyle every descendant. */
  pointer-events: auto;
}

/* Unlike `display: none`, this keeps the computed styles and the layout of the contents. */
.screen-hidden {
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .screen-hidden {
    visibility: hidden;
  }
}
