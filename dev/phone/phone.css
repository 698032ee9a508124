/*
 * A desktop browser resolves env(safe-area-inset-*) to 0. These rules give the element that measures
 * those variables the insets of a phone or tablet of the window's size.
 */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;

  @media (max-height: 700px) {
    padding: 20px 0 0 !important;
  }

  @media (orientation: landscape) and (max-height: 500px) {
    padding: 0 47px 21px !important;
  }

  @media (min-width: 700px) and (min-height: 700px) {
    padding: 24px 0 20px !important;
  }
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}
