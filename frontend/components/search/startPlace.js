/** Only a web page can name a place to open at. */
export const readStartPlace = () => null;
