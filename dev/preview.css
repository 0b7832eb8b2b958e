/*
 * A phone keeps the layout of a screen beneath another, while the web stack sets display: none.
 * FlashList would then measure every row as 0 px high and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
