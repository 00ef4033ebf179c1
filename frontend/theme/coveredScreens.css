/*
 * On the web, the navigators hide a covered screen with `display: none`. A list in it then measures
 * its rows as nothing, loses its place and fetches every page. Hide it with its layout intact.
 */
[style*='display: none']:has([role='main']) {
  display: flex !important;
  visibility: hidden;
}
