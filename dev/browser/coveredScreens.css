/*
 * On a phone a covered screen keeps its size. In a browser the stack navigator gives it `display: none`, so FlashList would
 * measure every row as 0 px high, mount all of them and request the next page.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
