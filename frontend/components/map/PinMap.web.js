export { default } from './PlainMap';
