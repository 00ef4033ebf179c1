export { default } from '../../components/compare/ComparePage';
