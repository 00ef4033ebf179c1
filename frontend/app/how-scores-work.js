export { default } from '../components/scores/HowScoresWork';
