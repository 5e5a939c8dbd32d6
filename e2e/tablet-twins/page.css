/* A browser scrolls bottom-sheet's frame when the dialog takes the focus. A device cannot. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}
